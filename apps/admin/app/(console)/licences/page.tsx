export { LicenceQueuePage as default } from '../../../src/features/licences/LicenceQueuePage';
