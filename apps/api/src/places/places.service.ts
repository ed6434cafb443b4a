import type { Place } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { CachedValue } from '../caching/cached-value';
import { Database } from '../database/database';
import { getSingleRow } from '../database/query-results';
import { carParks, places } from '../database/schema';
import { loadBundledPlaces } from './load-bundled-places';
import { PlaceIndex } from './place-index';

@Injectable()
export class PlacesService {
  private readonly indexesByVersion = new LRUCache<string, PlaceIndex>({
    max: 1,
    // Searches that wait for a superseded version still receive its index.
    ignoreFetchAbort: true,
    fetchMethod: () => this.buildIndex(),
  });

  private readonly cachedIndex = new CachedValue(async () =>
    this.indexesByVersion.forceFetch(await this.getDataVersion()),
  );

  constructor(private readonly database: Database) {}

  async searchPlaces(query: string): Promise<Place[]> {
    const index = await this.cachedIndex.get();
    return index.searchPlaces(query);
  }

  /** Makes this process see a committed change at once. Without the call, it does so within `CACHE_TTL_MS`. */
  clearCache(): void {
    this.cachedIndex.clear();
  }

  /**
   * Returns a value that changes with every write to `places` or `carParks`, so that no writer has to announce one.
   * PostgreSQL sets a row's `xmin` to the identifier of the transaction that last wrote it.
   */
  private async getDataVersion(): Promise<string> {
    const { rows } = await this.database.execute<{ version: string }>(sql`
      select concat(count(*), ':', sum(xmin::text::bigint)) as version
      from (select xmin from ${places} union all select xmin from ${carParks}) as indexed_rows
    `);
    return getSingleRow(rows).version;
  }

  private async buildIndex(): Promise<PlaceIndex> {
    const [bundledPlaces, carParkPlaces, importedPlaces] = await Promise.all([
      loadBundledPlaces(),
      this.listCarParkPlaces(),
      this.listImportedPlaces(),
    ]);
    return PlaceIndex.create([...bundledPlaces, ...carParkPlaces], importedPlaces);
  }

  private async listCarParkPlaces(): Promise<Place[]> {
    const { name, address, lat, lon } = carParks;
    const rows = await this.database.select({ name, area: address, lat, lon }).from(carParks).orderBy(name);
    return rows.map((row) => ({ ...row, category: 'car_park' }));
  }

  private listImportedPlaces(): Promise<Place[]> {
    const { id, name, category, area, lat, lon } = places;
    return this.database.select({ name, category, area, lat, lon }).from(places).orderBy(id);
  }
}
