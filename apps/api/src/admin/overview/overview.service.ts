import { UNFINISHED_TRIP_STATES, type CarPark } from '@garbi/shared';
import {
  EMPTIEST_CAR_PARK_COUNT,
  type CarParkAvailability,
  type Overview,
} from '@garbi/shared/admin/overview';
import { REQUIRED_SETTINGS } from '@garbi/shared/admin/settings';
import { Injectable } from '@nestjs/common';
import { inArray } from 'drizzle-orm';
import { CarParksService } from '../../car-parks/car-parks.service';
import { Database } from '../../database/database';
import { trips, vehicles } from '../../database/schema';
import { SettingsService } from '../../settings/settings.service';

function selectEmptiestCarParks(carParks: readonly CarPark[]): CarParkAvailability[] {
  return carParks
    .toSorted((first, second) => first.availableCount - second.availableCount)
    .slice(0, EMPTIEST_CAR_PARK_COUNT)
    .map(({ id, name, availableCount }) => ({ id, name, availableCount }));
}

@Injectable()
export class OverviewService {
  constructor(
    private readonly database: Database,
    private readonly carParks: CarParksService,
    private readonly settings: SettingsService,
  ) {}

  async getOverview(): Promise<Overview> {
    const [settings, carParks, activeTripCount, vehicleCount] = await Promise.all([
      this.settings.getSettings(),
      this.carParks.listCarParks(),
      this.database.$count(trips, inArray(trips.state, UNFINISHED_TRIP_STATES)),
      this.database.$count(vehicles),
    ]);
    return {
      activeTripCount,
      vehicleCount,
      availableVehicleCount: carParks.reduce((sum, { availableCount }) => sum + availableCount, 0),
      carParkCount: carParks.length,
      emptiestCarParks: selectEmptiestCarParks(carParks),
      emptySettings: REQUIRED_SETTINGS.filter((name) => settings[name] === ''),
    };
  }
}
