import { carParkInputSchema } from '@garbi/shared/admin/fleet-fields';
import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { carParks } from '../database/schema';
import { writeInBatches } from '../database/write-in-batches';
import { isInsideRidingZone } from '../riding-zone/riding-zone';
import { getNameKey, listChangedRecords, planRow, type ImportPlan } from './import-plan';
import { loadCarParkFinder } from './load-car-park-finder';
import type { CsvRow } from './read-csv-table';
import { validateRows } from './validate-rows';

const carParkRowSchema = carParkInputSchema.refine(isInsideRidingZone, {
  path: ['lat'],
  error: 'The position is outside the riding zone. Check lat and lon',
  when: ({ issues }) => issues.length === 0,
});

function upsertCarParks(
  executor: QueryExecutor,
  records: (typeof carParks.$inferInsert)[],
): Promise<unknown> {
  return executor
    .insert(carParks)
    .values(records)
    .onConflictDoUpdate({
      target: carParks.id,
      set: {
        name: sql`excluded.name`,
        address: sql`excluded.address`,
        lat: sql`excluded.lat`,
        lon: sql`excluded.lon`,
        openingHours: sql`excluded.opening_hours`,
        chargerCount: sql`excluded.charger_count`,
        accessNotes: sql`excluded.access_notes`,
        geofenceRadiusMeters: sql`excluded.geofence_radius_meters`,
      },
    });
}

/** A row updates the car park with its name, or creates one. */
export async function planCarParkImport(executor: QueryExecutor, csvRows: CsvRow[]): Promise<ImportPlan> {
  const { validRows, errors } = await validateRows(csvRows, {
    schema: carParkRowSchema,
    getKey: ({ name }) => getNameKey(name),
    keyField: 'name',
  });
  const findCarPark = await loadCarParkFinder(executor);
  const rows = validRows.map((row) => planRow(row, findCarPark(row.values.name)));

  return {
    rows,
    errors,
    applyChanges: () => writeInBatches(listChangedRecords(rows), (batch) => upsertCarParks(executor, batch)),
  };
}
