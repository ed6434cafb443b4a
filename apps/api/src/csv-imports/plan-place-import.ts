import type { Place } from '@garbi/shared';
import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { places, type PlaceRow } from '../database/schema';
import { writeInBatches } from '../database/write-in-batches';
import { getNameKey, listChangedRecords, planRow, type ImportPlan } from './import-plan';
import { iterateWithoutBlocking } from './iterate-without-blocking';
import { placeRowSchema } from './place-row-schema';
import type { CsvRow } from './read-csv-table';
import { validateRows } from './validate-rows';

function getPositionKey({ name, lat, lon }: Place): string {
  return `${getNameKey(name)}|${lat}|${lon}`;
}

function getDescriptionKey({ name, category, area }: Place): string {
  return `${getNameKey(name)}|${category}|${getNameKey(area)}`;
}

/**
 * Pairs each of `filePlaces` with at most one stored place of the same name. Names repeat even within a town, so an
 * equal position takes precedence over an equal category and area.
 */
async function matchPlaces(
  filePlaces: readonly Place[],
  storedPlaces: readonly PlaceRow[],
): Promise<Map<Place, PlaceRow>> {
  const matches = new Map<Place, PlaceRow>();
  const unmatchedPlaces = new Set(storedPlaces);

  for (const getKey of [getPositionKey, getDescriptionKey]) {
    const candidatesByKey = new Map<string, PlaceRow[]>();
    for await (const storedPlace of iterateWithoutBlocking(unmatchedPlaces)) {
      const key = getKey(storedPlace);
      const candidates = candidatesByKey.get(key) ?? [];
      candidates.push(storedPlace);
      candidatesByKey.set(key, candidates);
    }

    for await (const place of iterateWithoutBlocking(filePlaces)) {
      if (matches.has(place)) continue;
      const storedPlace = candidatesByKey.get(getKey(place))?.pop();
      if (!storedPlace) continue;
      matches.set(place, storedPlace);
      unmatchedPlaces.delete(storedPlace);
    }
  }
  return matches;
}

function upsertPlaces(executor: QueryExecutor, records: PlaceRow[]): Promise<unknown> {
  return executor
    .insert(places)
    .values(records)
    .onConflictDoUpdate({
      target: places.id,
      set: {
        name: sql`excluded.name`,
        category: sql`excluded.category`,
        area: sql`excluded.area`,
        lat: sql`excluded.lat`,
        lon: sql`excluded.lon`,
      },
    });
}

export async function planPlaceImport(executor: QueryExecutor, csvRows: CsvRow[]): Promise<ImportPlan> {
  const { validRows, errors } = await validateRows(csvRows, {
    schema: placeRowSchema,
    getKey: getPositionKey,
    keyField: 'name',
  });
  const filePlaces = validRows.map(({ values }) => values);
  const matches = await matchPlaces(filePlaces, await executor.select().from(places));
  const rows = validRows.map((row) => planRow(row, matches.get(row.values)));

  return {
    rows,
    errors,
    applyChanges: () => writeInBatches(listChangedRecords(rows), (batch) => upsertPlaces(executor, batch)),
  };
}
