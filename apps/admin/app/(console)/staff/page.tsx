export { StaffPage as default } from '../../../src/features/staff/StaffPage';
