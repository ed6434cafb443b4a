import {
  isCarParkOpen,
  sortByDistance,
  type CarPark,
  type CarParkDetail,
  type NearbyCarPark,
  type Position,
} from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { Clock } from '../adapters/clock';
import { CachedValue } from '../caching/cached-value';
import { SerializedJson } from '../caching/serialized-json';
import { Database } from '../database/database';
import { createNotFoundError } from '../http/api-error';
import { toVehicle } from '../vehicles/to-vehicle';
import { prepareCarParkStatements, type CarParkStatements } from './car-park-statements';

@Injectable()
export class CarParksService {
  private readonly statements: CarParkStatements;

  private readonly cachedList = new CachedValue(async () => {
    const items = await this.statements.allCarParks.execute({ now: this.clock.getNow() });
    return { items, body: new SerializedJson(items) };
  });

  constructor(
    database: Database,
    private readonly clock: Clock,
  ) {
    this.statements = prepareCarParkStatements(database);
  }

  /** Call outside a transaction: a cache miss takes its own connection from the pool. */
  async listCarParks(): Promise<CarPark[]> {
    const { items } = await this.cachedList.get();
    return items;
  }

  /** Returns the result of `listCarParks` as a response body. */
  async getSerializedList(): Promise<SerializedJson> {
    const { body } = await this.cachedList.get();
    return body;
  }

  /** Bypasses the cache. */
  listCarParksByIds(carParkIds: string[]): Promise<CarPark[]> {
    return this.statements.carParksByIds.execute({ carParkIds, now: this.clock.getNow() });
  }

  async getCarPark(carParkId: string): Promise<CarParkDetail> {
    const [carPark] = await this.listCarParksByIds([carParkId]);
    if (!carPark) throw createNotFoundError('Car park', carParkId);

    const vehicleRows = await this.statements.reservableVehicles.execute({
      carParkId,
      now: this.clock.getNow(),
    });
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
}
