export { MessagePage as default } from '../../../../src/features/support/MessagePage';
