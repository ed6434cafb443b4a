import type { FleetVehicle, VehicleInput, VehicleQuery } from '@garbi/shared/admin/fleet';
import type { Page } from '@garbi/shared/admin/pagination';
import type { CreatedResource } from '@garbi/shared/admin/references';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, or, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { requireCarPark } from '../../car-parks/require-car-park';
import { Database } from '../../database/database';
import { buildPage, PAGE_QUERY_LIMIT } from '../../database/pagination';
import { carParks, vehicles } from '../../database/schema';
import { ApiError, createNotFoundError } from '../../http/api-error';
import { matchAnyId, matchPlates, matchSubstring } from '../search-conditions';
import { selectNullableInstant } from '../select-instant';
import { FleetChangesService } from './fleet-changes.service';

const vehicleColumns = {
  id: vehicles.id,
  plate: vehicles.plate,
  state: vehicles.state,
  carParkId: vehicles.carParkId,
  carParkName: carParks.name,
  currentUserId: vehicles.currentUserId,
  reportedAt: selectNullableInstant(vehicles.reportedAt),
  lat: vehicles.lat,
  lon: vehicles.lon,
  batteryPct: vehicles.batteryPct,
  isLocked: vehicles.isLocked,
  isMoving: vehicles.isMoving,
  isPluggedIn: vehicles.isPluggedIn,
};

@Injectable()
export class FleetVehiclesService {
  constructor(
    private readonly database: Database,
    private readonly changes: FleetChangesService,
  ) {}

  async listVehicles({ q, state, cursor = '' }: VehicleQuery): Promise<Page<FleetVehicle>> {
    const isMatch = q ? await this.buildSearchCondition(q) : undefined;
    const rows = await this.database
      .select(vehicleColumns)
      .from(vehicles)
      .leftJoin(carParks, eq(carParks.id, vehicles.carParkId))
      .where(and(isMatch, state && eq(vehicles.state, state), gt(vehicles.plate, cursor)))
      .orderBy(vehicles.plate)
      .limit(PAGE_QUERY_LIMIT);
    return buildPage(rows, ({ plate }) => plate);
  }

  async getVehicle(vehicleId: string): Promise<FleetVehicle> {
    const [vehicle] = await this.database
      .select(vehicleColumns)
      .from(vehicles)
      .leftJoin(carParks, eq(carParks.id, vehicles.carParkId))
      .where(eq(vehicles.id, vehicleId));
    if (!vehicle) throw createNotFoundError('Vehicle', vehicleId);
    return vehicle;
  }

  async createVehicle(staffId: string, input: VehicleInput): Promise<CreatedResource> {
    const id = randomUUID();
    await this.changes.applyChange(
      { staffId, action: 'vehicle_created', targetId: id },
      async (transaction) => {
        const position = await requireCarPark(transaction, input.carParkId);
        // The battery counts as empty until the first report.
        await transaction.insert(vehicles).values({ ...input, ...position, id, state: 'charging_blocked' });
      },
    );
    return { id };
  }

  updateVehicle(staffId: string, id: string, input: VehicleInput): Promise<void> {
    return this.changes.applyChange(
      { staffId, action: 'vehicle_updated', targetId: id },
      async (transaction) => {
        const [vehicle] = await transaction.select().from(vehicles).where(eq(vehicles.id, id)).for('update');
        if (!vehicle) throw createNotFoundError('Vehicle', id);
        if (vehicle.currentUserId) {
          throw new ApiError(
            'rental_in_progress',
            `Vehicle ${id} has state "${vehicle.state}"; expected no rider`,
          );
        }

        const hasMoved = input.carParkId !== vehicle.carParkId;
        const position = hasMoved ? await requireCarPark(transaction, input.carParkId) : {};
        await transaction
          .update(vehicles)
          .set({ ...input, ...position })
          .where(eq(vehicles.id, id));
      },
    );
  }

  /** Resolves the car parks first, because a subquery inside `or` makes PostgreSQL test every vehicle. */
  private async buildSearchCondition(searchText: string): Promise<SQL | undefined> {
    const matchingCarParks = await this.database
      .select({ id: carParks.id })
      .from(carParks)
      .where(matchSubstring(carParks.name, searchText));
    return or(matchAnyId(vehicles.carParkId, matchingCarParks), matchPlates(searchText));
  }
}
