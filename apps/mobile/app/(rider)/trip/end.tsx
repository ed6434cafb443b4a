export { EndTripScreen as default } from '../../../src/features/trip/end/EndTripScreen';
