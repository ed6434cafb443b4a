export { TripHelpScreen as default } from '../../../src/features/trip/help/TripHelpScreen';
