import { Module, type DynamicModule, type Provider } from '@nestjs/common';
import { BankController } from './bank/bank.controller';
import { FakeMandateProvider } from './bank/fake-mandate-provider';
import { AdjustableClock } from './clock/adjustable-clock';
import { ClockController } from './clock/clock.controller';
import { ConsoleModule } from './console/console.module';
import { DevStateStore } from './dev-state-store';
import { InboxController } from './inbox/inbox.controller';
import { SmtpInbox } from './inbox/smtp-inbox';
import { PhoneModule } from './phone/phone.module';
import { RidersModule } from './riders/riders.module';
import { SimulationRunner } from './simulation-runner';
import { StaffModule } from './staff/staff.module';
import { VehicleSimulator } from './vehicles/vehicle-simulator';
import { VehiclesController } from './vehicles/vehicles.controller';

export interface SimulatedSystems {
  store: DevStateStore;
  clock: AdjustableClock;
  inbox: SmtpInbox;
  vehicleSimulator: VehicleSimulator;
  bank: FakeMandateProvider;
}

/** The `/dev` routes. */
@Module({
  imports: [ConsoleModule, PhoneModule, RidersModule, StaffModule],
  controllers: [BankController, ClockController, InboxController, VehiclesController],
})
export class DevModule {
  static forRoot(systems: SimulatedSystems): DynamicModule {
    const providers: Provider[] = [
      { provide: DevStateStore, useValue: systems.store },
      { provide: AdjustableClock, useValue: systems.clock },
      { provide: SmtpInbox, useValue: systems.inbox },
      { provide: VehicleSimulator, useValue: systems.vehicleSimulator },
      { provide: FakeMandateProvider, useValue: systems.bank },
      SimulationRunner,
    ];
    return { module: DevModule, global: true, providers, exports: providers };
  }
}
