import { updateVehicle, offsetPosition, sendReport } from '../support/fleet';
import type { ModelVehicle, VehicleCondition } from './model-state';
import { applyReport } from './rental-rules';
import { toInstant, type Scenario } from './scenario';

export async function changeVehicle(
  { server, model, carPark }: Scenario,
  vehicle: ModelVehicle,
  changes: Partial<VehicleCondition>,
) {
  const { condition } = vehicle;
  if (changes.isPluggedIn === !condition.isPluggedIn) condition.plugChangedAt = model.now;
  Object.assign(condition, changes);
  const position = offsetPosition(carPark, { northMeters: condition.isInCarPark ? 0 : 500 });
  await updateVehicle(server, vehicle.id, { ...condition, ...position });

  applyReport(model, vehicle);
}

/** Delivers a report that is older than the latest one and contradicts it. The model ignores it. */
export async function sendOutdatedReport({ server }: Scenario, { id, report }: ModelVehicle) {
  const reportedAt = toInstant(report.reportedAt - 1);
  await sendReport(server, id, {
    reportedAt,
    plugChangedAt: reportedAt,
    isLocked: !report.isLocked,
    isPluggedIn: !report.isPluggedIn,
  });
}
