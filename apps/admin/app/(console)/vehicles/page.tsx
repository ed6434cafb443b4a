export { VehiclesPage as default } from '../../../src/features/vehicles/VehiclesPage';
