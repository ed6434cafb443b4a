import { Module } from '@nestjs/common';
import { SettingsModule } from '../settings/settings.module';
import { ServiceConfigController } from './service-config.controller';

@Module({ imports: [SettingsModule], controllers: [ServiceConfigController] })
export class ServiceConfigModule {}
