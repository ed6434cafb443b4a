import { serviceConfigSchema } from '@garbi/shared';
import { Controller, Get, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Public } from '../access/access.decorators';
import { SerializedJson } from '../caching/serialized-json';
import { ResponseSchema } from '../http/route-decorators';
import { SettingsService } from '../settings/settings.service';
import { toServiceConfig } from './to-service-config';

@Public()
@Controller('config')
export class ServiceConfigController {
  constructor(private readonly settings: SettingsService) {}

  @Get()
  @ResponseSchema(serviceConfigSchema)
  async getServiceConfig(@Res() reply: FastifyReply): Promise<void> {
    const serviceConfig = toServiceConfig(await this.settings.getSettings());
    await new SerializedJson(serviceConfig).sendResponse(reply);
  }
}
