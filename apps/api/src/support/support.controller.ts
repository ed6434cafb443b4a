import {
  createSupportMessageRequestSchema,
  supportMessageListSchema,
  supportMessageSchema,
  type CreateSupportMessageRequest,
  type SupportMessage,
} from '@garbi/shared';
import { Body, Controller, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { CurrentUserId } from '../access/access.decorators';
import { ResponseSchema } from '../http/route-decorators';
import { SupportService } from './support.service';

@Controller('support-messages')
export class SupportController {
  constructor(private readonly support: SupportService) {}

  @Post()
  @ResponseSchema(supportMessageSchema, HttpStatus.CREATED)
  createMessage(
    @CurrentUserId() userId: string,
    @Body({ schema: createSupportMessageRequestSchema }) request: CreateSupportMessageRequest,
  ): Promise<SupportMessage> {
    return this.support.createMessage(userId, request);
  }

  @Get()
  @ResponseSchema(supportMessageListSchema)
  listMessages(@CurrentUserId() userId: string): Promise<SupportMessage[]> {
    return this.support.listMessages(userId);
  }

  @Post('read')
  @HttpCode(HttpStatus.NO_CONTENT)
  markRepliesRead(@CurrentUserId() userId: string): Promise<void> {
    return this.support.markRepliesRead(userId);
  }
}
