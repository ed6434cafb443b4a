export { CarParksPage as default } from '../../../src/features/car-parks/CarParksPage';
