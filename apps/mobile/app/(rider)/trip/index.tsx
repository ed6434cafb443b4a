export { ActiveTripScreen as default } from '../../../src/features/trip/active/ActiveTripScreen';
