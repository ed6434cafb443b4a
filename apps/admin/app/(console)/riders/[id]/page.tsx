export { RiderPage as default } from '../../../../src/features/riders/RiderPage';
