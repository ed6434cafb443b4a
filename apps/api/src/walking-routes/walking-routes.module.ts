import { Module } from '@nestjs/common';
import { WalkingRoutesController } from './walking-routes.controller';

@Module({ controllers: [WalkingRoutesController] })
export class WalkingRoutesModule {}
