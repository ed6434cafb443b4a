export interface RiddenTrip {
  tripId: string;
  expectedCents: number;
}

/** What the riders did and saw, recorded outside the API. */
export class TripLedger {
  readonly riddenTrips: RiddenTrip[] = [];
  readonly doubleBookedVehicleIds: string[] = [];

  private readonly heldVehicleIds = new Set<string>();

  recordReservation(vehicleId: string): void {
    if (this.heldVehicleIds.has(vehicleId)) this.doubleBookedVehicleIds.push(vehicleId);
    this.heldVehicleIds.add(vehicleId);
  }

  /** Call before the finish request, because the next rider can reserve before its response arrives. */
  recordReturn(vehicleId: string): void {
    this.heldVehicleIds.delete(vehicleId);
  }
}
