import type { CarParkName, CarParkQuery, FleetCarPark } from '@garbi/shared/admin/fleet';
import type { CarParkInput } from '@garbi/shared/admin/fleet-fields';
import type { Page } from '@garbi/shared/admin/pagination';
import type { CreatedResource } from '@garbi/shared/admin/references';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, or } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { CarParksService } from '../../car-parks/car-parks.service';
import { loadCarParkFinder } from '../../csv-imports/load-car-park-finder';
import { Database, type Transaction } from '../../database/database';
import { buildPage, PAGE_QUERY_LIMIT } from '../../database/pagination';
import { carParks } from '../../database/schema';
import { ApiError, createNotFoundError, createValidationError } from '../../http/api-error';
import { isInsideRidingZone } from '../../riding-zone/riding-zone';
import { matchSubstring } from '../search-conditions';
import { FleetChangesService } from './fleet-changes.service';

async function assertValidCarPark(
  transaction: Transaction,
  carParkId: string,
  input: CarParkInput,
): Promise<void> {
  if (!isInsideRidingZone(input)) {
    const message = 'The position is outside the riding zone. Check the latitude and longitude';
    throw createValidationError([{ field: 'lat', message }]);
  }

  // A CSV import identifies a car park by its name, whatever its case and accents.
  const findCarPark = await loadCarParkFinder(transaction);
  const duplicate = findCarPark(input.name);
  if (duplicate && duplicate.id !== carParkId) {
    throw new ApiError('already_exists', `Car park ${duplicate.id} has the name "${duplicate.name}"`);
  }
}

@Injectable()
export class FleetCarParksService {
  constructor(
    private readonly database: Database,
    private readonly carParks: CarParksService,
    private readonly changes: FleetChangesService,
  ) {}

  async listCarParks({ q, cursor = '' }: CarParkQuery): Promise<Page<FleetCarPark>> {
    const isMatch = or(matchSubstring(carParks.name, q), matchSubstring(carParks.address, q));
    const rows = await this.database
      .select()
      .from(carParks)
      .where(and(q ? isMatch : undefined, gt(carParks.name, cursor)))
      .orderBy(carParks.name)
      .limit(PAGE_QUERY_LIMIT);

    const counts = await this.carParks.listCarParksByIds(rows.map(({ id }) => id));
    const countsById = new Map(counts.map((carPark) => [carPark.id, carPark]));
    const items = rows.map((row) => {
      const { availableCount = 0, freeChargerCount = row.chargerCount } = countsById.get(row.id) ?? {};
      return { ...row, availableCount, freeChargerCount };
    });
    return buildPage(items, ({ name }) => name);
  }

  listCarParkNames(): Promise<CarParkName[]> {
    return this.database
      .select({ id: carParks.id, name: carParks.name })
      .from(carParks)
      .orderBy(carParks.name);
  }

  async createCarPark(staffId: string, input: CarParkInput): Promise<CreatedResource> {
    const id = randomUUID();
    await this.changes.applyChange(
      { staffId, action: 'car_park_created', targetId: id },
      async (transaction) => {
        await assertValidCarPark(transaction, id, input);
        await transaction.insert(carParks).values({ ...input, id });
      },
    );
    return { id };
  }

  updateCarPark(staffId: string, id: string, input: CarParkInput): Promise<void> {
    return this.changes.applyChange(
      { staffId, action: 'car_park_updated', targetId: id },
      async (transaction) => {
        await assertValidCarPark(transaction, id, input);
        const { rowCount } = await transaction.update(carParks).set(input).where(eq(carParks.id, id));
        if (rowCount === 0) throw createNotFoundError('Car park', id);
      },
    );
  }
}
