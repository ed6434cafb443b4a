import type { AlertType } from '@garbi/shared/admin/alerts';
import { subMinutes } from 'date-fns/subMinutes';
import { expect, it } from 'vitest';
import { listAlertTypes, type VehicleStatus } from './list-alert-types';

const NOW = new Date('2027-01-08T09:00:00Z');
const GIRONA = { lat: 41.98, lon: 2.82 };

const PARKED: VehicleStatus = {
  state: 'available',
  reportedAt: NOW,
  lat: 41.394,
  lon: 2.1823,
  isLocked: true,
  isPluggedIn: true,
  trip: null,
  hasRefusedFinish: false,
};

function createRiddenVehicle(minutes: number): VehicleStatus {
  return {
    ...PARKED,
    state: 'in_trip',
    isLocked: false,
    isPluggedIn: false,
    trip: { state: 'active', startAt: subMinutes(NOW, minutes) },
  };
}

it.each<[string, AlertType[], VehicleStatus]>([
  ['parked and charging', [], PARKED],
  ['silent for 9 minutes', [], { ...PARKED, reportedAt: subMinutes(NOW, 9) }],
  ['silent for 10 minutes', ['silent'], { ...PARKED, reportedAt: subMinutes(NOW, 10) }],
  ['new, with no report', ['silent'], { ...PARKED, reportedAt: null, isPluggedIn: false }],
  ['parked unlocked', ['unlocked_without_trip'], { ...PARKED, isLocked: false }],
  ['parked unplugged', ['parked_unplugged'], { ...PARKED, isPluggedIn: false }],
  ['unplugged in maintenance', ['in_maintenance'], { ...PARKED, state: 'maintenance', isPluggedIn: false }],
  ['3 hours into a trip', [], createRiddenVehicle(180)],
  ['over 3 hours into a trip', ['long_trip'], createRiddenVehicle(181)],
  [
    'on a trip whose finish was refused',
    ['unable_to_finish'],
    { ...createRiddenVehicle(12), hasRefusedFinish: true },
  ],
  ['on a long trip in Girona', ['outside_zone', 'long_trip'], { ...createRiddenVehicle(200), ...GIRONA }],
])('gives a vehicle that is %s the alerts %j', (_status, expectedTypes, vehicle) => {
  expect(listAlertTypes(vehicle, NOW)).toEqual(expectedTypes);
});
