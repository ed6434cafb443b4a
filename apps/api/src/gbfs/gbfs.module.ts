import { Module } from '@nestjs/common';
import { CarParksModule } from '../car-parks/car-parks.module';
import { SettingsModule } from '../settings/settings.module';
import { GbfsController } from './gbfs.controller';
import { GbfsService } from './gbfs.service';

@Module({
  imports: [CarParksModule, SettingsModule],
  controllers: [GbfsController],
  providers: [GbfsService],
})
export class GbfsModule {}
