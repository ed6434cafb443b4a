import { Controller, Get, Param } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { Public } from '../access/access.decorators';
import { ResponseSchema } from '../http/route-decorators';
import { gbfsFeedSchema, GbfsService, type GbfsFeed } from './gbfs.service';

@Public()
@Controller('gbfs')
export class GbfsController {
  constructor(private readonly gbfsService: GbfsService) {}

  @Get(':feedName.json')
  @RouteConfig({ cors: { origin: '*', credentials: false } })
  @ResponseSchema(gbfsFeedSchema)
  getFeed(@Param('feedName') feedName: string): Promise<GbfsFeed> {
    return this.gbfsService.getFeed(feedName);
  }
}
