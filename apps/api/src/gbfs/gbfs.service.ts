import { instantSchema } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Clock } from '../adapters/clock';
import { CarParksService } from '../car-parks/car-parks.service';
import { AppConfig } from '../config/app-config';
import { ApiError } from '../http/api-error';
import { SettingsService } from '../settings/settings.service';
import { buildStationInformation, buildStationStatus } from './station-feeds';
import {
  buildGeofencingZones,
  buildPricingPlans,
  buildSystemInformation,
  buildVehicleTypes,
} from './system-feeds';

const GBFS_VERSION = '3.1';
const STATUS_TTL_SECONDS = 0;
const DEFAULT_TTL_SECONDS = 300;

const LISTED_FEED_NAMES = [
  'system_information',
  'vehicle_types',
  'station_information',
  'station_status',
  'system_pricing_plans',
  'geofencing_zones',
];

export const gbfsFeedSchema = z.object({
  last_updated: instantSchema,
  ttl: z.int(),
  version: z.literal(GBFS_VERSION),
  data: z.unknown(),
});
export type GbfsFeed = z.infer<typeof gbfsFeedSchema>;

@Injectable()
export class GbfsService {
  constructor(
    private readonly config: AppConfig,
    private readonly clock: Clock,
    private readonly carParksService: CarParksService,
    private readonly settingsService: SettingsService,
  ) {}

  async getFeed(feedName: string): Promise<GbfsFeed> {
    const now = this.clock.getNow();
    return {
      last_updated: now.toISOString(),
      ttl: feedName === 'station_status' ? STATUS_TTL_SECONDS : DEFAULT_TTL_SECONDS,
      version: GBFS_VERSION,
      data: await this.buildFeedData(feedName, now),
    };
  }

  private async buildFeedData(feedName: string, now: Date): Promise<object> {
    switch (feedName) {
      case 'gbfs':
        return {
          feeds: LISTED_FEED_NAMES.map((name) => ({
            name,
            url: `${this.config.publicUrl}/gbfs/${name}.json`,
          })),
        };
      case 'system_information':
        return buildSystemInformation(await this.settingsService.getSettings(), this.config.senderAddress);
      case 'vehicle_types':
        return buildVehicleTypes();
      case 'station_information':
        return buildStationInformation(await this.carParksService.listCarParks());
      case 'station_status':
        return buildStationStatus(await this.carParksService.listCarParks(), now);
      case 'system_pricing_plans':
        return buildPricingPlans(await this.settingsService.getSettings());
      case 'geofencing_zones':
        return buildGeofencingZones();
      default:
        throw new ApiError('not_found', 'feedName is not one of the feeds that /gbfs/gbfs.json lists');
    }
  }
}
