import { Module } from '@nestjs/common';
import { CarParksModule } from '../../car-parks/car-parks.module';
import { SettingsModule } from '../../settings/settings.module';
import { DailyTotalsService } from './daily-totals.service';
import { OverviewController } from './overview.controller';
import { OverviewService } from './overview.service';

@Module({
  imports: [CarParksModule, SettingsModule],
  controllers: [OverviewController],
  providers: [DailyTotalsService, OverviewService],
})
export class OverviewModule {}
