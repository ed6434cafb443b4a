import { Public } from '@garbi/api/access/access.decorators';
import type { Position } from '@garbi/shared';
import { Controller, Get } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { PhoneSimulator } from './phone-simulator';

/** The only development route that answers other devices, because a phone reads its position here. */
@Public()
@ApiExcludeController()
@Controller('dev/position')
export class PositionController {
  constructor(private readonly phone: PhoneSimulator) {}

  @Get()
  async getPosition(): Promise<Position> {
    const { position } = await this.phone.getState();
    return position;
  }
}
