import { Clock } from '@garbi/api/adapters/clock';
import { Database } from '@garbi/api/database/database';
import { carParks, trips, users } from '@garbi/api/database/schema/index';
import { Injectable } from '@nestjs/common';
import { desc, eq, gt } from 'drizzle-orm';
import { SmtpInbox } from '../inbox/smtp-inbox';
import { PhoneSimulator } from '../phone/phone-simulator';
import { VehicleSimulator } from '../vehicles/vehicle-simulator';
import type { ConsoleColumn, ConsolePanel } from './console-panel';
import { buildPhonePanel } from './phone-panel';
import { buildDevicePanel, buildInboxPanel, LOGINS_PANEL } from './sign-in-panels';
import { buildBankPanel, buildClockPanel, buildVehiclePanel, type TripCharge } from './simulation-panels';

const SHOWN_PAYMENT_COUNT = 2;

@Injectable()
export class ConsoleService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly inbox: SmtpInbox,
    private readonly phone: PhoneSimulator,
    private readonly vehicleSimulator: VehicleSimulator,
  ) {}

  async listColumns(): Promise<ConsoleColumn[]> {
    return [
      [LOGINS_PANEL, await buildInboxPanel(this.inbox.listEmails()), await buildDevicePanel()],
      [
        buildClockPanel(this.clock.getNow()),
        ...(await this.listVehiclePanels()),
        buildPhonePanel(await this.phone.getState()),
        buildBankPanel(await this.listRecentCharges()),
      ],
    ];
  }

  private listRecentCharges(): Promise<TripCharge[]> {
    const { id: tripId, totalCents, paymentState } = trips;
    return this.database
      .select({ tripId, totalCents, paymentState, email: users.email })
      .from(trips)
      .innerJoin(users, eq(users.id, trips.userId))
      .where(gt(trips.totalCents, 0))
      .orderBy(desc(trips.createdAt))
      .limit(SHOWN_PAYMENT_COUNT);
  }

  private async listVehiclePanels(): Promise<ConsolePanel[]> {
    const vehicles = await this.vehicleSimulator.listVehicles();
    const rentedVehicles = vehicles.filter(
      ({ state, isAutomatic }) => state === 'reserved' || state === 'in_trip' || !isAutomatic,
    );
    if (rentedVehicles.length === 0)
      return [{ title: 'Motorbike', rows: [], emptyText: 'Reserve a motorbike to control it here.' }];

    const carParkRows = await this.database.select().from(carParks);
    return rentedVehicles.map((vehicle) => buildVehiclePanel(vehicle, carParkRows));
  }
}
