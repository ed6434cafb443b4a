export { LicencePage as default } from '../../../../src/features/licences/LicencePage';
