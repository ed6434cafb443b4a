import { Injectable } from '@nestjs/common';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { and, eq, isNull, lte, or, type SQL } from 'drizzle-orm';
import { Clock } from '../adapters/clock';
import {
  COMMAND_TIMEOUT_MS,
  VehicleGateway,
  type CommandResult,
  type VehicleCommand,
} from '../adapters/vehicle-gateway';
import { CarParksService } from '../car-parks/car-parks.service';
import { Database } from '../database/database';
import { vehicles } from '../database/schema';
import { Logger } from '../logging/logger';

@Injectable()
export class VehicleCommandsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly logger: Logger,
    private readonly gateway: VehicleGateway,
    private readonly carParks: CarParksService,
  ) {}

  /** Sends `command`, and stores the new lock state if the vehicle confirms it. Call outside a transaction. */
  async sendCommand(vehicleId: string, command: VehicleCommand): Promise<CommandResult> {
    const result = await this.gateway.sendCommand(vehicleId, command);
    this.logger.info({ vehicleId, command, result }, 'Vehicle command sent');
    if (result !== 'success') return result;

    await this.database
      .update(vehicles)
      .set({ isLocked: command === 'lock', commandConfirmedAt: this.clock.getNow(), lockRequestedAt: null })
      .where(eq(vehicles.id, vehicleId));
    this.carParks.clearCache();
    return result;
  }

  /**
   * Returns whether the caller may send a lock command: the vehicle is unlocked, matches `condition` and has no
   * unexpired lock command. Of several concurrent callers, one gets `true`.
   */
  async claimLockCommand(vehicleId: string, condition: SQL | undefined): Promise<boolean> {
    const now = this.clock.getNow();
    const hasNoPendingLock = or(
      isNull(vehicles.lockRequestedAt),
      lte(vehicles.lockRequestedAt, subMilliseconds(now, COMMAND_TIMEOUT_MS)),
    );
    const { rowCount } = await this.database
      .update(vehicles)
      .set({ lockRequestedAt: now })
      .where(and(eq(vehicles.id, vehicleId), eq(vehicles.isLocked, false), hasNoPendingLock, condition));
    return rowCount === 1;
  }
}
