import { AccessModule } from '@garbi/api/access/access.module';
import { Module } from '@nestjs/common';
import { RiderFactory } from './rider-factory';
import { RidersController } from './riders.controller';

@Module({ imports: [AccessModule], controllers: [RidersController], providers: [RiderFactory] })
export class RidersModule {}
