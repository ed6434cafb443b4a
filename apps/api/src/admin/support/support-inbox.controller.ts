import type { Page } from '@garbi/shared/admin/pagination';
import {
  inboxMessageSchema,
  messagePageSchema,
  messageQuerySchema,
  replyRequestSchema,
  type InboxMessage,
  type MessageQuery,
  type ReplyRequest,
} from '@garbi/shared/admin/support';
import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { CurrentStaffMember, StaffOnly } from '../../access/access.decorators';
import type { StaffMemberRow } from '../../database/schema';
import { ResponseSchema } from '../../http/route-decorators';
import { IdParam } from '../../http/validation';
import { SupportService } from '../../support/support.service';
import { SupportInboxService } from './support-inbox.service';

@StaffOnly('support')
@Controller('admin/support-messages')
export class SupportInboxController {
  constructor(
    private readonly inbox: SupportInboxService,
    private readonly support: SupportService,
  ) {}

  @Get()
  @ResponseSchema(messagePageSchema)
  listMessages(@Query({ schema: messageQuerySchema }) query: MessageQuery): Promise<Page<InboxMessage>> {
    return this.inbox.listMessages(query);
  }

  @Get(':id')
  @ResponseSchema(inboxMessageSchema)
  getMessage(@IdParam() messageId: string): Promise<InboxMessage> {
    return this.inbox.getMessage(messageId);
  }

  @Post(':id/reply')
  @HttpCode(HttpStatus.NO_CONTENT)
  replyToMessage(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @IdParam() messageId: string,
    @Body({ schema: replyRequestSchema }) { reply }: ReplyRequest,
  ): Promise<void> {
    return this.support.replyToMessage(staffMember.id, messageId, reply);
  }
}
