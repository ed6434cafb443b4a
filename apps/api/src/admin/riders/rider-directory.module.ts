import { Module } from '@nestjs/common';
import { SettingsModule } from '../../settings/settings.module';
import { RiderDirectoryController } from './rider-directory.controller';
import { RiderDirectoryService } from './rider-directory.service';

@Module({
  imports: [SettingsModule],
  controllers: [RiderDirectoryController],
  providers: [RiderDirectoryService],
})
export class RiderDirectoryModule {}
