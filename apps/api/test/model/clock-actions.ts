import { runJobs } from '../support/clock';
import { listRentals, UNFINISHED_TRIP_STATES } from './model-state';
import { applyReport, expireReservations, resolveStalledTrip } from './rental-rules';
import type { Scenario } from './scenario';

/** No vehicle reports and no job runs, as during an outage. */
export async function advanceClockOnly({ server, model }: Scenario, seconds: number) {
  await server.clock.addOffset(seconds);

  model.now += seconds;
  expireReservations(model);
}

export async function advanceClockAndRunJobs(scenario: Scenario, seconds: number) {
  const { server, model } = scenario;
  await advanceClockOnly(scenario, seconds);
  await runJobs(server);

  for (const vehicle of model.vehicles) applyReport(model, vehicle);
  for (const rental of listRentals(model, UNFINISHED_TRIP_STATES)) resolveStalledTrip(model, rental);
}
