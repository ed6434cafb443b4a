export { MessagesScreen as default } from '../../../src/features/support/MessagesScreen';
