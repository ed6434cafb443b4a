import { placeListSchema, placeQuerySchema, type Place, type PlaceQuery } from '@garbi/shared';
import { Controller, Get, Query } from '@nestjs/common';
import { ResponseSchema } from '../http/route-decorators';
import { PlacesService } from './places.service';

@Controller('places')
export class PlacesController {
  constructor(private readonly placesService: PlacesService) {}

  @Get()
  @ResponseSchema(placeListSchema)
  searchPlaces(@Query({ schema: placeQuerySchema }) { q }: PlaceQuery): Promise<Place[]> {
    return this.placesService.searchPlaces(q);
  }
}
