export { ReservationScreen as default } from '../../src/features/reservation/ReservationScreen';
