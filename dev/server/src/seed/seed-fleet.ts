import { carParks, vehicles } from '@garbi/api/database/schema/index';
import { MIN_RESERVABLE_BATTERY_PCT } from '@garbi/shared';
import { subHours } from 'date-fns/subHours';
import { randomUUID } from 'node:crypto';
import type { DevServer } from '../create-dev-server';
import sampleCarParks from './sample-car-parks.json' with { type: 'json' };

/** Inserts the sample car parks with their vehicles, locked and plugged in. */
export async function seedFleet({ database, clock }: DevServer): Promise<void> {
  const now = clock.getNow();
  const carParkRows = sampleCarParks.map((carPark) => ({ ...carPark, id: randomUUID() }));
  const vehicleRows = carParkRows.flatMap(({ id: carParkId, lat, lon, batteryPctByPlate }) =>
    Object.entries(batteryPctByPlate).map(([plate, batteryPct]): typeof vehicles.$inferInsert => ({
      plate,
      carParkId,
      lat,
      lon,
      batteryPct,
      state: batteryPct < MIN_RESERVABLE_BATTERY_PCT ? 'charging_blocked' : 'available',
      isPluggedIn: true,
      plugChangedAt: subHours(now, 2),
      reportedAt: now,
    })),
  );
  await database.insert(carParks).values(carParkRows);
  await database.insert(vehicles).values(vehicleRows);
}
