export { TermsScreen as default } from '../src/features/profile/TermsScreen';
