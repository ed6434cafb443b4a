export { BatchPage as default } from '../../../../../src/features/collections/BatchPage';
