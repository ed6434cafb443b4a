export interface RiddenTrip {
  tripId: string;
  expectedCents: number;
}

/** What the riders did and saw, recorded outside the API. */
export class TripLedger {
  readonly riddenTrips: RiddenTrip[] = [];

  private readonly heldVehicleIds = new Set<string>();

  /** Throws on a double booking, after which one of the riders could only time out. */
  recordReservation(vehicleId: string): void {
    if (this.heldVehicleIds.has(vehicleId)) throw new Error(`Two riders hold vehicle ${vehicleId} at once`);
    this.heldVehicleIds.add(vehicleId);
  }

  /** Call before the finish request, because the next rider can reserve before its response arrives. */
  recordReturn(vehicleId: string): void {
    this.heldVehicleIds.delete(vehicleId);
  }
}
