export { DisputeScreen as default } from '../../../../src/features/support/DisputeScreen';
