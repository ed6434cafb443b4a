import {
  isCarParkOpen,
  sortByDistance,
  type CarPark,
  type CarParkDetail,
  type NearbyCarPark,
  type Position,
} from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { and, count, desc, eq, sql, type SQL } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import { Clock } from '../adapters/clock';
import { CachedValue } from '../caching/cached-value';
import { Database } from '../database/database';
import { carParks, vehicles } from '../database/schema';
import { createNotFoundError } from '../http/api-error';
import { isReservable } from '../vehicles/availability';
import { toVehicle } from '../vehicles/to-vehicle';
import { toCarParkSummary } from './to-car-park-summary';

interface SerializedList {
  json: Buffer;
  etag: string;
}

@Injectable()
export class CarParksService {
  private readonly cachedList = new CachedValue(async () => {
    const items = await this.selectCarParks();
    const json = Buffer.from(JSON.stringify(items));
    return { items, json, etag: `"${createHash('sha256').update(json).digest('base64url')}"` };
  });

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Call outside a transaction: a cache miss takes its own connection from the pool. */
  async listCarParks(): Promise<CarPark[]> {
    const { items } = await this.cachedList.get();
    return items;
  }

  /** Returns the result of `listCarParks` as a response body. */
  getSerializedList(): Promise<SerializedList> {
    return this.cachedList.get();
  }

  async getCarPark(carParkId: string): Promise<CarParkDetail> {
    const [carPark] = await this.selectCarParks(eq(carParks.id, carParkId));
    if (!carPark) throw createNotFoundError('Car park', carParkId);

    const vehicleRows = await this.database
      .select()
      .from(vehicles)
      .where(and(eq(vehicles.carParkId, carParkId), isReservable(this.clock.getNow())))
      .orderBy(desc(vehicles.batteryPct), vehicles.plate);
    return { ...carPark, availableCount: vehicleRows.length, vehicles: vehicleRows.map(toVehicle) };
  }

  async findNearestOpenCarPark(position: Position): Promise<NearbyCarPark | null> {
    const now = this.clock.getNow();
    const nearbyCarParks = sortByDistance(await this.listCarParks(), position);
    return nearbyCarParks.find((carPark) => isCarParkOpen(carPark, now)) ?? null;
  }

  /** Call after a change to a car park, or to a vehicle's availability or car park, has committed. */
  clearCache(): void {
    this.cachedList.clear();
  }

  private async selectCarParks(condition?: SQL): Promise<CarPark[]> {
    const rows = await this.database
      .select({
        carPark: carParks,
        availableCount: sql`count(*) filter (where ${isReservable(this.clock.getNow())})`.mapWith(Number),
        freeChargerCount: sql`greatest(0, ${carParks.chargerCount} - ${count(vehicles.id)})`.mapWith(Number),
      })
      .from(carParks)
      .leftJoin(vehicles, eq(vehicles.carParkId, carParks.id))
      .where(condition)
      .groupBy(carParks.id)
      .orderBy(carParks.name);
    return rows.map(({ carPark, ...counts }) => ({ ...toCarParkSummary(carPark), ...counts }));
  }
}
