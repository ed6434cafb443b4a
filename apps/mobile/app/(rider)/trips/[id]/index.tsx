export { TripSummaryScreen as default } from '../../../../src/features/history/TripSummaryScreen';
