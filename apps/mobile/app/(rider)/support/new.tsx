export { NewMessageScreen as default } from '../../../src/features/support/NewMessageScreen';
