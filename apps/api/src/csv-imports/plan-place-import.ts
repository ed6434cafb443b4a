import type { Place } from '@garbi/shared';
import { MAX_IMPORTED_PLACE_COUNT } from '@garbi/shared/admin/csv-imports';
import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { places, type PlaceRow } from '../database/schema';
import { selectRecords } from '../database/select-records';
import { writeInBatches } from '../database/write-in-batches';
import { iterateWithoutBlocking } from '../event-loop/iterate-without-blocking';
import { ApiError } from '../http/api-error';
import { getNameKey, listChangedRecords, planRow, type ImportPlan, type PlannedRow } from './import-plan';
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

function assertPlaceLimit(storedCount: number, newCount: number): void {
  const totalCount = storedCount + newCount;
  if (newCount === 0 || totalCount <= MAX_IMPORTED_PLACE_COUNT) return;
  throw new ApiError(
    'invalid_file',
    `This file would bring the imported places to ${totalCount.toLocaleString('en')}, and the limit is ` +
      `${MAX_IMPORTED_PLACE_COUNT.toLocaleString('en')}. Shorten it, or remove the imported places first.`,
  );
}

function upsertPlaces(executor: QueryExecutor, records: PlaceRow[]): Promise<unknown> {
  return executor
    .insert(places)
    .select(selectRecords(places, records))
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
  const storedPlaces = await executor.select().from(places);
  const matches = await matchPlaces(filePlaces, storedPlaces);
  assertPlaceLimit(storedPlaces.length, filePlaces.length - matches.size);

  const rows: PlannedRow<Place>[] = [];
  for await (const row of iterateWithoutBlocking(validRows)) rows.push(planRow(row, matches.get(row.values)));

  return {
    rows,
    errors,
    applyChanges: () => writeInBatches(listChangedRecords(rows), (batch) => upsertPlaces(executor, batch)),
  };
}
