import type { Session } from '@garbi/shared';
import { Body, Post } from '@nestjs/common';
import { DevController } from '../dev-controller';
import { RiderFactory, riderOptionsSchema, type RiderOptions } from './rider-factory';

@DevController('riders')
export class RidersController {
  constructor(private readonly riderFactory: RiderFactory) {}

  @Post()
  createRider(@Body({ schema: riderOptionsSchema }) options: RiderOptions): Promise<Session> {
    return this.riderFactory.createRider(options);
  }
}
