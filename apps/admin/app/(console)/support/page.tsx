export { SupportPage as default } from '../../../src/features/support/SupportPage';
