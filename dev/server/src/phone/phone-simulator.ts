import { Database } from '@garbi/api/database/database';
import { reservations, vehicles } from '@garbi/api/database/schema/index';
import type { Position } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';
import {
  DEFAULT_PHONE_POSITION,
  DEFAULT_PHONE_SETTINGS,
  type PhoneSettings,
  type PhoneState,
} from './phone-state';

@Injectable()
export class PhoneSimulator {
  private settings = DEFAULT_PHONE_SETTINGS;
  private automaticPosition = DEFAULT_PHONE_POSITION;

  constructor(private readonly database: Database) {}

  async getState(): Promise<PhoneState> {
    this.automaticPosition = (await this.findRentedVehiclePosition()) ?? this.automaticPosition;
    return { ...this.settings, position: this.settings.manualPosition ?? this.automaticPosition };
  }

  updateSettings(changes: Partial<PhoneSettings>): void {
    this.settings = { ...this.settings, ...changes };
  }

  private async findRentedVehiclePosition(): Promise<Position | undefined> {
    const [position] = await this.database
      .select({ lat: vehicles.lat, lon: vehicles.lon })
      .from(vehicles)
      .innerJoin(
        reservations,
        and(eq(reservations.vehicleId, vehicles.id), eq(reservations.userId, vehicles.currentUserId)),
      )
      .orderBy(desc(reservations.createdAt))
      .limit(1);
    return position;
  }
}
