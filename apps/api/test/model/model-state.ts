import type { TripState } from '@garbi/shared';
import type { CommandResult } from '../../src/adapters/vehicle-gateway';
import type { Rider } from '../support/clients';

// The model imports no rule or limit from the product. Its times are seconds since `TEST_START_TIME`.

export interface ModelRider {
  client: Rider;
  /** Identifies the rider's latest mandate. */
  mandateNumber: number;
  hasActiveMandate: boolean;
}

interface Telemetry {
  isInCarPark: boolean;
  isPluggedIn: boolean;
  isLocked: boolean;
  isMoving: boolean;
  batteryPct: number;
  plugChangedAt: number;
}

export interface VehicleCondition extends Telemetry {
  isConnected: boolean;
  commandResult: CommandResult;
}

export interface ModelVehicle {
  id: string;
  condition: VehicleCondition;
  /** What the API knows. It differs from `condition` while the vehicle is disconnected. */
  report: Telemetry & { reportedAt: number };
  isInMaintenance: boolean;
  /** The time until which an unconfirmed lock command is not repeated. */
  lockExpiresAt: number;
}

export interface ModelDebit {
  batchMessageId: string;
  endToEndId: string;
  amountCents: number;
  mandateNumber: number;
  state: 'submitted' | 'confirmed' | 'returned';
}

/** The states before a trip exists, and then those of the trip. */
export type RentalState = 'reserved' | 'reservation_cancelled' | 'reservation_expired' | TripState;

export interface ModelRental {
  rider: ModelRider;
  vehicle: ModelVehicle;
  reservationId: string;
  tripId?: string;
  state: RentalState;
  stateChangedAt: number;
  centsPerMinute: number;
  startAt?: number;
  endAt?: number;
  hasFailedUnlock?: boolean;
  wasDisputed?: boolean;
  debits: ModelDebit[];
  refundedCents: number;
}

export interface Model {
  now: number;
  perMinuteCents: number;
  /** The riders whose accounts are not deleted. */
  riders: ModelRider[];
  vehicles: ModelVehicle[];
  rentals: ModelRental[];
}

export const UNFINISHED_TRIP_STATES: RentalState[] = ['unlocking', 'active', 'ending'];
export const OPEN_STATES: RentalState[] = ['reserved', ...UNFINISHED_TRIP_STATES];
export const BILLED_STATES: RentalState[] = ['completed', 'disputed'];

export function listRentals(model: Model, states: RentalState[]) {
  return model.rentals.filter(({ state }) => states.includes(state));
}

export function findRental(model: Model, holder: ModelRider | ModelVehicle, states = OPEN_STATES) {
  return listRentals(model, states).find(({ rider, vehicle }) => holder === rider || holder === vehicle);
}

export function setRentalState(model: Model, rental: ModelRental, state: RentalState) {
  rental.state = state;
  rental.stateChangedAt = model.now;
}
