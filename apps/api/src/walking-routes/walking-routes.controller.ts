import {
  walkingRouteQuerySchema,
  walkingRouteSchema,
  type WalkingRoute,
  type WalkingRouteQuery,
} from '@garbi/shared';
import { Controller, Get, Query } from '@nestjs/common';
import { ResponseSchema } from '../http/route-decorators';
import { calculateWalkingRoute } from './calculate-walking-route';

@Controller('route')
export class WalkingRoutesController {
  @Get()
  @ResponseSchema(walkingRouteSchema)
  getWalkingRoute(@Query({ schema: walkingRouteQuerySchema }) { from, to }: WalkingRouteQuery): WalkingRoute {
    return calculateWalkingRoute(from, to);
  }
}
