import { Module } from '@nestjs/common';
import { CarParksController } from './car-parks.controller';
import { CarParksService } from './car-parks.service';

@Module({ controllers: [CarParksController], providers: [CarParksService], exports: [CarParksService] })
export class CarParksModule {}
