import { carParkDetailSchema, carParkListSchema, type CarParkDetail } from '@garbi/shared';
import { Controller, Get, Res } from '@nestjs/common';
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
    const body = await this.carParks.getSerializedList();
    await body.sendResponse(reply);
  }

  @Get(':id')
  @ResponseSchema(carParkDetailSchema)
  getCarPark(@IdParam() carParkId: string): Promise<CarParkDetail> {
    return this.carParks.getCarPark(carParkId);
  }
}
