export { PreRideScreen as default } from '../../src/features/trip/pre-ride/PreRideScreen';
