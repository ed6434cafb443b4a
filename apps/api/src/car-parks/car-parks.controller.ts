import { carParkDetailSchema, carParkListSchema, type CarParkDetail } from '@garbi/shared';
import { Controller, Get, HttpStatus, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ResponseSchema } from '../http/route-decorators';
import { IdParam } from '../http/validation';
import { CarParksService } from './car-parks.service';

@Controller('car-parks')
export class CarParksController {
  constructor(private readonly carParks: CarParksService) {}

  @Get()
  @ResponseSchema(carParkListSchema)
  async listCarParks(@Res() reply: FastifyReply): Promise<void> {
    const { json, etag } = await this.carParks.getSerializedList();
    reply.headers({ etag, 'cache-control': 'private, no-cache' });

    // The header is a list, and a compressing proxy prefixes each tag with "W/".
    if (reply.request.headers['if-none-match']?.includes(etag)) reply.status(HttpStatus.NOT_MODIFIED).send();
    else reply.type('application/json; charset=utf-8').send(json);
  }

  @Get(':id')
  @ResponseSchema(carParkDetailSchema)
  getCarPark(@IdParam() carParkId: string): Promise<CarParkDetail> {
    return this.carParks.getCarPark(carParkId);
  }
}
