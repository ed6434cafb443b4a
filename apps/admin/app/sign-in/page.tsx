export { SignInPage as default } from '../../src/features/auth/SignInPage';
