import {
  COMMAND_TIMEOUT_MS,
  VehicleGateway,
  type CommandResult,
  type TelemetryListener,
  type VehicleCommand,
} from '@garbi/api/adapters/vehicle-gateway';
import { vehicles, type VehicleRow } from '@garbi/api/database/schema/index';
import { createNotFoundError } from '@garbi/api/http/api-error';
import { eq } from 'drizzle-orm';
import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import type { SimulationContext } from '../simulation-context';
import { advanceRide, startRide } from './automatic-ride';
import {
  applyChanges,
  createSimulatedVehicle,
  FULL_BATTERY_PCT,
  simulatedVehicleSchema,
  toTelemetryReport,
  type SimulatedVehicle,
  type VehicleChanges,
} from './simulated-vehicle';

const STATE_KEY = 'simulatedVehicles';
/** Parked vehicles report, and charge by one percentage point, once in this number of steps. */
const PARKED_STEP_INTERVAL = 30;

export type ListedVehicle = SimulatedVehicle & Pick<VehicleRow, 'plate' | 'state'>;

function chargeBattery(vehicle: SimulatedVehicle): SimulatedVehicle {
  if (!vehicle.isAutomatic || !vehicle.isPluggedIn) return vehicle;
  return { ...vehicle, batteryPct: Math.min(FULL_BATTERY_PCT, vehicle.batteryPct + 1) };
}

/**
 * Simulates every row of `vehicles`. Until a vehicle's first command or manual change, its row is its whole state,
 * so a vehicle that is inserted at any time takes part.
 */
export class VehicleSimulator extends VehicleGateway {
  private listener?: TelemetryListener;
  private stepCount = 0;
  private lastUpdate: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly context: SimulationContext,
    private readonly storedVehicles: Map<string, SimulatedVehicle>,
  ) {
    super();
  }

  static async load(context: SimulationContext): Promise<VehicleSimulator> {
    const storedVehicles = (await context.store.readValue(STATE_KEY, z.array(simulatedVehicleSchema))) ?? [];
    return new VehicleSimulator(context, new Map(storedVehicles.map((vehicle) => [vehicle.id, vehicle])));
  }

  setTelemetryListener(listener: TelemetryListener): void {
    this.listener = listener;
  }

  async sendCommand(vehicleId: string, command: VehicleCommand): Promise<CommandResult> {
    const row = await this.findRow(vehicleId);
    const vehicle = row && this.getSimulatedVehicle(row);
    if (!vehicle?.isConnected || vehicle.commandResult === 'timeout') {
      if (!this.context.isClockFrozen) await setTimeout(COMMAND_TIMEOUT_MS);
      return 'timeout';
    }
    if (vehicle.commandResult === 'failure' || (command === 'lock' && vehicle.isMoving)) return 'failure';

    await this.changeVehicle(
      vehicleId,
      command === 'lock' ? { isLocked: true, ride: null } : { isLocked: false },
    );
    return 'success';
  }

  /** Stops the vehicle, applies `changes` and has it report. Without `isAutomatic: true` it is left in manual mode. */
  updateVehicle(vehicleId: string, changes: VehicleChanges): Promise<SimulatedVehicle> {
    const modeDefaults: VehicleChanges = changes.isAutomatic
      ? { isConnected: true, commandResult: 'success' }
      : { isAutomatic: false };
    return this.changeVehicle(vehicleId, { isMoving: false, ride: null, ...modeDefaults, ...changes });
  }

  async listVehicles(): Promise<ListedVehicle[]> {
    const rows = await this.context.database.select().from(vehicles).orderBy(vehicles.plate);
    return rows.map((row) => ({ ...this.getSimulatedVehicle(row), plate: row.plate, state: row.state }));
  }

  reportAllVehicles(): Promise<void> {
    return this.runExclusively(async () => this.publishVehicles(await this.listVehicles()));
  }

  /** Advances the simulation by one step of the real-time timer. */
  runStep(): Promise<void> {
    return this.runExclusively(async () => {
      this.stepCount += 1;
      const dueVehicles =
        this.stepCount % PARKED_STEP_INTERVAL === 0
          ? (await this.listVehicles()).map(chargeBattery)
          : [...this.storedVehicles.values()].filter(({ ride }) => ride !== null);
      await this.publishVehicles(dueVehicles);
    });
  }

  private changeVehicle(vehicleId: string, changes: Partial<SimulatedVehicle>): Promise<SimulatedVehicle> {
    return this.runExclusively(async () => {
      const row = await this.findRow(vehicleId);
      if (!row) throw createNotFoundError('Vehicle', vehicleId);

      const now = this.context.clock.getNow();
      let vehicle = applyChanges(this.getSimulatedVehicle(row), changes, now);
      if (row.state === 'in_trip' && vehicle.isAutomatic && !vehicle.isLocked && !vehicle.ride) {
        vehicle = await startRide(this.context.database, vehicle, now);
      }
      this.storedVehicles.set(vehicle.id, vehicle);
      await this.publishVehicles([vehicle]);
      return vehicle;
    });
  }

  /** Advances the rides of `dueVehicles`, stores their state, and delivers the reports of those that are connected. */
  private async publishVehicles(dueVehicles: SimulatedVehicle[]): Promise<void> {
    if (dueVehicles.length === 0) return;
    const { database, store, clock } = this.context;
    const now = clock.getNow();
    const advancedVehicles = await Promise.all(
      dueVehicles.map((vehicle) => advanceRide(database, vehicle, now)),
    );

    for (const vehicle of advancedVehicles) {
      if (this.storedVehicles.has(vehicle.id)) this.storedVehicles.set(vehicle.id, vehicle);
    }
    await store.writeValue(STATE_KEY, [...this.storedVehicles.values()]);

    const connectedVehicles = advancedVehicles.filter(({ isConnected }) => isConnected);
    await this.listener?.(connectedVehicles.map((vehicle) => toTelemetryReport(vehicle, now)));
  }

  private async findRow(vehicleId: string): Promise<VehicleRow | undefined> {
    const [row] = await this.context.database.select().from(vehicles).where(eq(vehicles.id, vehicleId));
    return row;
  }

  private getSimulatedVehicle(row: VehicleRow): SimulatedVehicle {
    return this.storedVehicles.get(row.id) ?? createSimulatedVehicle(row, this.context.clock.getNow());
  }

  /** Runs one `update` at a time, so that a step cannot overwrite the effect of a concurrent command. */
  private runExclusively<T>(update: () => Promise<T>): Promise<T> {
    const result = this.lastUpdate.then(update, update);
    this.lastUpdate = result;
    return result;
  }
}
