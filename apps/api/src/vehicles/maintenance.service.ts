import type { VehicleState } from '@garbi/shared';
import type { AuditAction } from '@garbi/shared/admin/audit-actions';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../adapters/clock';
import type { CommandResult, VehicleCommand } from '../adapters/vehicle-gateway';
import { recordAuditEntry } from '../audit/record-audit-entry';
import { CarParksService } from '../car-parks/car-parks.service';
import { Database, type Transaction } from '../database/database';
import { reservations, vehicles } from '../database/schema';
import { ApiError, createNotFoundError } from '../http/api-error';
import { cancelReservations } from '../reservations/release-reservations';
import { buildParkedState } from './availability';
import { VehicleCommandsService } from './vehicle-commands.service';

async function lockVehicleRow(
  transaction: Transaction,
  vehicleId: string,
  expectedStates: readonly VehicleState[],
): Promise<void> {
  const [vehicle] = await transaction
    .select({ state: vehicles.state })
    .from(vehicles)
    .where(eq(vehicles.id, vehicleId))
    .for('update');
  if (!vehicle) throw createNotFoundError('Vehicle', vehicleId);
  if (expectedStates.includes(vehicle.state)) return;
  throw new ApiError(
    'invalid_state',
    `Vehicle ${vehicleId} has state "${vehicle.state}"; expected one of: ${expectedStates.join(', ')}`,
  );
}

@Injectable()
export class MaintenanceService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly carParks: CarParksService,
    private readonly vehicleCommands: VehicleCommandsService,
  ) {}

  /** Withdraws a parked vehicle, and cancels its reservation if it has one. */
  async startMaintenance(staffId: string, vehicleId: string): Promise<void> {
    await this.database.transaction(async (transaction) => {
      await lockVehicleRow(transaction, vehicleId, ['available', 'charging_blocked', 'reserved']);
      await cancelReservations(transaction, eq(reservations.vehicleId, vehicleId), this.clock.getNow());
      await transaction.update(vehicles).set({ state: 'maintenance' }).where(eq(vehicles.id, vehicleId));
      await this.recordAction(transaction, staffId, vehicleId, 'maintenance_started');
    });
    this.carParks.clearCache();
  }

  async endMaintenance(staffId: string, vehicleId: string): Promise<void> {
    await this.database.transaction(async (transaction) => {
      await lockVehicleRow(transaction, vehicleId, ['maintenance']);
      await transaction
        .update(vehicles)
        .set({ state: buildParkedState(), isUnlockedByStaff: false })
        .where(eq(vehicles.id, vehicleId));
      await this.recordAction(transaction, staffId, vehicleId, 'maintenance_ended');
    });
    this.carParks.clearCache();
  }

  async sendCommand(staffId: string, vehicleId: string, command: VehicleCommand): Promise<CommandResult> {
    await this.database.transaction(async (transaction) => {
      await lockVehicleRow(transaction, vehicleId, ['maintenance']);
      // Set before the command is sent, because the vehicle's report can arrive before its answer.
      await transaction
        .update(vehicles)
        .set({ isUnlockedByStaff: command === 'unlock' })
        .where(eq(vehicles.id, vehicleId));
      await this.recordAction(transaction, staffId, vehicleId, `vehicle_${command}_requested`);
    });
    return this.vehicleCommands.sendCommand(vehicleId, command);
  }

  private recordAction(
    transaction: Transaction,
    staffId: string,
    vehicleId: string,
    action: AuditAction,
  ): Promise<void> {
    return recordAuditEntry(transaction, {
      staffId,
      action,
      targetId: vehicleId,
      createdAt: this.clock.getNow(),
    });
  }
}
