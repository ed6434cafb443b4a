import { MAX_RANGE_KM, type RentedVehicle, type Vehicle } from '@garbi/shared';
import { vehicles, type VehicleRow } from '../database/schema';

export const rentedVehicleColumns = {
  id: vehicles.id,
  plate: vehicles.plate,
  batteryPct: vehicles.batteryPct,
};
export type RentedVehicleRow = Pick<VehicleRow, keyof typeof rentedVehicleColumns>;

export function toRentedVehicle({ id, plate, batteryPct }: RentedVehicleRow): RentedVehicle {
  return { id, plate, batteryPct, rangeKm: Math.floor((batteryPct * MAX_RANGE_KM) / 100) };
}

export function toVehicle(vehicle: VehicleRow): Vehicle {
  const { carParkId, state, lat, lon } = vehicle;
  return { ...toRentedVehicle(vehicle), carParkId, state, lat, lon };
}
