export { RidersPage as default } from '../../../src/features/riders/RidersPage';
