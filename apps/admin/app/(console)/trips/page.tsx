export { TripsPage as default } from '../../../src/features/trips/TripsPage';
