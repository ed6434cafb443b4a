import type { CarParkRow, TripRow } from '@garbi/api/database/schema/index';
import { formatCents, formatDate, sortByDistance } from '@garbi/shared';
import { minutesToSeconds } from 'date-fns/minutesToSeconds';
import { DEFAULT_PHONE_POSITION } from '../phone/phone-state';
import type { VehicleChanges } from '../vehicles/simulated-vehicle';
import type { ListedVehicle } from '../vehicles/vehicle-simulator';
import { buildSettingRows, type ConsolePanel, type ConsoleRow } from './console-panel';

const CLOCK_STEP_MINUTES_BY_LABEL = { '+1 min': 1, '+5 min': 5, '+15 min': 15, '+3 h': 180 };
/** Mataró. */
const POSITION_OUTSIDE_ZONE = { lat: 41.538, lon: 2.445 };

export interface TripCharge extends Pick<TripRow, 'totalCents' | 'paymentState'> {
  tripId: string;
  email: string | null;
}

export function buildClockPanel(now: Date): ConsolePanel {
  const row: ConsoleRow = {
    label: formatDate(now, 'time', 'en'),
    description: formatDate(now, 'long', 'en'),
    actions: Object.entries(CLOCK_STEP_MINUTES_BY_LABEL).map(([label, minutes]) => ({
      label,
      method: 'POST',
      path: '/dev/clock/advance',
      body: { seconds: minutesToSeconds(minutes) },
    })),
  };
  return { title: 'Clock', rows: [row] };
}

function buildChargeRow({ tripId, totalCents, paymentState, email }: TripCharge): ConsoleRow {
  const row = {
    label: `${formatCents(totalCents, 'en')} · ${paymentState}`,
    description: email ?? 'Deleted rider',
  };
  if (paymentState === 'failed') return row;
  const path = `/dev/trips/${tripId}/decline-payment`;
  return { ...row, actions: [{ label: 'Decline', method: 'POST', path, body: {} }] };
}

export function buildBankPanel(charges: TripCharge[]): ConsolePanel {
  return { title: 'Bank', emptyText: 'No payment yet.', rows: charges.map(buildChargeRow) };
}

export function buildVehiclePanel(vehicle: ListedVehicle, carParks: CarParkRow[]): ConsolePanel {
  const { lat, lon } = sortByDistance(carParks, vehicle)[0] ?? vehicle;
  const rows = buildSettingRows<VehicleChanges>(`/dev/vehicles/${vehicle.id}`, vehicle, {
    Mode: { Automatic: { isAutomatic: true }, Manual: { isAutomatic: false } },
    Commands: {
      Succeed: { commandResult: 'success' },
      Fail: { commandResult: 'failure' },
      'Time out': { commandResult: 'timeout' },
    },
    Position: {
      'Car park': { lat, lon },
      Street: DEFAULT_PHONE_POSITION,
      'Outside the zone': POSITION_OUTSIDE_ZONE,
    },
    Cable: { 'Plugged in': { isPluggedIn: true }, Unplugged: { isPluggedIn: false } },
    [`Battery: ${vehicle.batteryPct}%`]: { '90%': { batteryPct: 90 }, '12%': { batteryPct: 12 } },
    Signal: { Connected: { isConnected: true }, Lost: { isConnected: false } },
  });
  return { title: `Motorbike ${vehicle.plate} · ${vehicle.state.replace('_', ' ')}`, rows };
}
