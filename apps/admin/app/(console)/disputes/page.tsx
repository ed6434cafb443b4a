export { DisputesPage as default } from '../../../src/features/trips/DisputesPage';
