import { ALWAYS_OPEN, isCarParkOpen, type CarPark } from '@garbi/shared';
import { localizeText } from './localized-text';
import { VEHICLE_TYPE_ID } from './system-feeds';

/** GBFS uses OpenStreetMap's syntax, in which a range ends at midnight with `24:00`. */
function toOsmOpeningHours(openingHours: string): string {
  if (openingHours === ALWAYS_OPEN) return openingHours;
  return `Mo-Su ${openingHours.replace('-00:00', '-24:00')}`;
}

export function buildStationInformation(carParks: readonly CarPark[]): object {
  const stations = carParks.map((carPark) => ({
    station_id: carPark.id,
    name: localizeText(carPark.name),
    lat: carPark.lat,
    lon: carPark.lon,
    address: carPark.address,
    station_opening_hours: toOsmOpeningHours(carPark.openingHours),
    capacity: carPark.chargerCount,
    is_charging_station: true,
  }));
  return { stations };
}

export function buildStationStatus(carParks: readonly CarPark[], now: Date): object {
  const stations = carParks.map((carPark) => {
    const isOpen = isCarParkOpen(carPark, now);
    return {
      station_id: carPark.id,
      num_vehicles_available: carPark.availableCount,
      vehicle_types_available: [{ vehicle_type_id: VEHICLE_TYPE_ID, count: carPark.availableCount }],
      num_docks_available: carPark.freeChargerCount,
      is_installed: true,
      is_renting: isOpen,
      is_returning: isOpen,
      last_reported: now.toISOString(),
    };
  });
  return { stations };
}
