import type { CarParkRow, TripRow } from '@garbi/api/database/schema/index';
import { formatCents, formatDate, sortByDistance } from '@garbi/shared';
import { isDeepStrictEqual } from 'node:util';
import { DEFAULT_PHONE_POSITION } from '../phone/phone-state';
import type { VehicleChanges } from '../vehicles/simulated-vehicle';
import type { ListedVehicle } from '../vehicles/vehicle-simulator';
import type { ConsolePanel, ConsoleRow } from './console-panel';

const CLOCK_STEPS_MINUTES = [1, 5, 10, 15, 180];
/** Mataró. */
const POSITION_OUTSIDE_ZONE = { lat: 41.538, lon: 2.445 };

export function buildClockPanel(now: Date): ConsolePanel {
  const row: ConsoleRow = {
    label: formatDate(now, 'time', 'en'),
    description: formatDate(now, 'long', 'en'),
    actions: CLOCK_STEPS_MINUTES.map((minutes) => ({
      label: `+${minutes} min`,
      method: 'POST',
      path: '/dev/clock/advance',
      body: { seconds: minutes * 60 },
    })),
  };
  return { title: 'Clock', rows: [row] };
}

export function buildBankPanel(recentTrips: (TripRow & { email: string | null })[]): ConsolePanel {
  const rows = recentTrips.map(({ id, totalCents, paymentState, email }): ConsoleRow => ({
    label: `${formatCents(totalCents, 'en')} · ${paymentState}`,
    description: email ?? 'Deleted rider',
    actions: [{ label: 'Decline', method: 'POST', path: `/dev/trips/${id}/decline-payment`, body: {} }],
  }));
  return { title: 'Bank', emptyText: 'No payment yet.', rows };
}

export function buildVehiclePanel(vehicle: ListedVehicle, carParks: CarParkRow[]): ConsolePanel {
  function buildRow(label: string, changesByLabel: Record<string, VehicleChanges>): ConsoleRow {
    return {
      label,
      actions: Object.entries(changesByLabel).map(([actionLabel, changes]) => ({
        label: actionLabel,
        method: 'PATCH',
        path: `/dev/vehicles/${vehicle.id}`,
        body: changes,
        isCurrent: isDeepStrictEqual(vehicle, { ...vehicle, ...changes }),
      })),
    };
  }

  const { lat, lon } = sortByDistance(carParks, vehicle)[0] ?? vehicle;
  return {
    title: `Motorbike ${vehicle.plate} · ${vehicle.state}`,
    rows: [
      buildRow('Mode', { Automatic: { isAutomatic: true }, Manual: { isAutomatic: false } }),
      buildRow('Commands', {
        Succeed: { commandResult: 'success' },
        Fail: { commandResult: 'failure' },
        'Time out': { commandResult: 'timeout' },
      }),
      buildRow('Position', {
        'Car park': { lat, lon },
        Street: DEFAULT_PHONE_POSITION,
        'Outside the zone': POSITION_OUTSIDE_ZONE,
      }),
      buildRow('Cable', { 'Plugged in': { isPluggedIn: true }, Unplugged: { isPluggedIn: false } }),
      buildRow(`Battery: ${vehicle.batteryPct}%`, { '90%': { batteryPct: 90 }, '12%': { batteryPct: 12 } }),
      buildRow('Signal', { Connected: { isConnected: true }, Lost: { isConnected: false } }),
    ],
  };
}
