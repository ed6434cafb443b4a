import { Module } from '@nestjs/common';
import { SettingsModule } from '../../settings/settings.module';
import { OperatorSettingsController } from './operator-settings.controller';
import { OperatorSettingsService } from './operator-settings.service';

@Module({
  imports: [SettingsModule],
  controllers: [OperatorSettingsController],
  providers: [OperatorSettingsService],
})
export class OperatorSettingsModule {}
