export { TripPage as default } from '../../../../src/features/trips/TripPage';
