export { FinesPage as default } from '../../../src/features/fines/FinesPage';
