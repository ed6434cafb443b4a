import { serviceConfigSchema, type ServiceConfig } from '@garbi/shared';
import { Controller, Get } from '@nestjs/common';
import { Public } from '../access/access.decorators';
import { ResponseSchema } from '../http/route-decorators';
import { SettingsService } from '../settings/settings.service';
import { toServiceConfig } from './to-service-config';

@Public()
@Controller('config')
export class ServiceConfigController {
  constructor(private readonly settings: SettingsService) {}

  @Get()
  @ResponseSchema(serviceConfigSchema)
  async getServiceConfig(): Promise<ServiceConfig> {
    return toServiceConfig(await this.settings.getSettings());
  }
}
