import { UNFINISHED_TRIP_STATES } from '@garbi/shared';
import type { Overview } from '@garbi/shared/admin/overview';
import { REQUIRED_SETTINGS } from '@garbi/shared/admin/settings';
import { Injectable } from '@nestjs/common';
import { inArray } from 'drizzle-orm';
import { CarParksService } from '../../car-parks/car-parks.service';
import { Database } from '../../database/database';
import { trips, vehicles } from '../../database/schema';
import { SettingsService } from '../../settings/settings.service';

@Injectable()
export class OverviewService {
  constructor(
    private readonly database: Database,
    private readonly carParks: CarParksService,
    private readonly settings: SettingsService,
  ) {}

  async getOverview(): Promise<Overview> {
    const settings = await this.settings.getSettings();
    return {
      activeTripCount: await this.database.$count(trips, inArray(trips.state, UNFINISHED_TRIP_STATES)),
      vehicleCount: await this.database.$count(vehicles),
      carParks: await this.carParks.listCarParks(),
      emptySettings: REQUIRED_SETTINGS.filter((name) => settings[name] === ''),
    };
  }
}
