export { VerificationScreen as default } from '../../src/features/onboarding/VerificationScreen';
