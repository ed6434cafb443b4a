export { VehiclePage as default } from '../../../../src/features/vehicles/VehiclePage';
