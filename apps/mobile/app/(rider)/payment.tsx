export { PaymentSetupScreen as default } from '../../src/features/payment/PaymentSetupScreen';
