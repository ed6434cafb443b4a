import { advanceClockOnly } from './clock-actions';
import type { ModelRental } from './model-state';
import { RESERVATION_SECONDS } from './rental-rules';
import { createTrip, reserveVehicle } from './rider-actions';
import type { Scenario } from './scenario';
import { changeVehicle } from './vehicle-actions';

/** At the instant of expiry, before the expiry job runs, the rider starts a trip and another reserves the vehicle. */
export async function raceRequestsAtExpiry(scenario: Scenario, rental: ModelRental) {
  const { model } = scenario;
  await advanceClockOnly(scenario, rental.stateChangedAt + RESERVATION_SECONDS - model.now);
  // Without a recent report, the vehicle would not be offered.
  await changeVehicle(scenario, rental.vehicle, {});

  await createTrip(scenario, rental, 'third_party');
  const otherRider = model.riders.find((rider) => rider !== rental.rider)!;
  await reserveVehicle(scenario, { rider: otherRider, vehicle: rental.vehicle });
}
