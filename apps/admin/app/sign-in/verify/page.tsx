export { VerifyLinkPage as default } from '../../../src/features/auth/VerifyLinkPage';
