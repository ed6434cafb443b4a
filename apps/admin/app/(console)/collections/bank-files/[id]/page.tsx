export { BankFilePage as default } from '../../../../../src/features/collections/BankFilePage';
