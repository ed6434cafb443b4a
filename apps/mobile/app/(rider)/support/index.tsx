export { HelpScreen as default } from '../../../src/features/support/HelpScreen';
