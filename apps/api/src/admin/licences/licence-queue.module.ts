import { Module } from '@nestjs/common';
import { LicencesModule } from '../../licences/licences.module';
import { SettingsModule } from '../../settings/settings.module';
import { LicenceQueueController } from './licence-queue.controller';
import { LicenceQueueService } from './licence-queue.service';

@Module({
  imports: [LicencesModule, SettingsModule],
  controllers: [LicenceQueueController],
  providers: [LicenceQueueService],
})
export class LicenceQueueModule {}
