export { RefundsPage as default } from '../../../src/features/refunds/RefundsPage';
