import { MIN_RESERVABLE_BATTERY_PCT, type RentedVehicle } from '@garbi/shared';

export function isBatteryLow({ batteryPct }: RentedVehicle): boolean {
  return batteryPct < MIN_RESERVABLE_BATTERY_PCT;
}
