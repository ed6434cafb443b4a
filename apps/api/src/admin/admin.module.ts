import { Module } from '@nestjs/common';
import { AlertsModule } from './alerts/alerts.module';
import { AuditLogModule } from './audit/audit-log.module';
import { StaffAuthModule } from './auth/staff-auth.module';
import { PlateLookupModule } from './fines/plate-lookup.module';
import { FleetModule } from './fleet/fleet.module';
import { LicenceQueueModule } from './licences/licence-queue.module';
import { OverviewModule } from './overview/overview.module';
import { QueuesModule } from './queues/queues.module';
import { RefundQueueModule } from './refunds/refund-queue.module';
import { RiderDirectoryModule } from './riders/rider-directory.module';
import { OperatorSettingsModule } from './settings/operator-settings.module';
import { StaffModule } from './staff/staff.module';
import { SupportInboxModule } from './support/support-inbox.module';
import { TripDirectoryModule } from './trips/trip-directory.module';

@Module({
  imports: [
    AlertsModule,
    AuditLogModule,
    FleetModule,
    LicenceQueueModule,
    OperatorSettingsModule,
    OverviewModule,
    PlateLookupModule,
    QueuesModule,
    RefundQueueModule,
    RiderDirectoryModule,
    StaffAuthModule,
    StaffModule,
    SupportInboxModule,
    TripDirectoryModule,
  ],
})
export class AdminModule {}
