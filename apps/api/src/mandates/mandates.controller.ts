import {
  mandateSchema,
  startMandateResponseSchema,
  type Mandate,
  type StartMandateResponse,
} from '@garbi/shared';
import { Controller, Get, HttpStatus, Post } from '@nestjs/common';
import { CurrentUserId } from '../access/access.decorators';
import { ResponseSchema } from '../http/route-decorators';
import { MandatesService } from './mandates.service';

@Controller('mandate')
export class MandatesController {
  constructor(private readonly mandatesService: MandatesService) {}

  @Post()
  @ResponseSchema(startMandateResponseSchema, HttpStatus.CREATED)
  startMandate(@CurrentUserId() userId: string): Promise<StartMandateResponse> {
    return this.mandatesService.startMandate(userId);
  }

  @Get()
  @ResponseSchema(mandateSchema)
  getMandate(@CurrentUserId() userId: string): Promise<Mandate> {
    return this.mandatesService.getMandate(userId);
  }
}
