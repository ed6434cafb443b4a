import type { Email } from '@garbi/api/adapters/mailer';
import { createNotFoundError } from '@garbi/api/http/api-error';
import { emailSchema } from '@garbi/shared';
import { Get, Header, Param, ParseIntPipe, Query } from '@nestjs/common';
import { z } from 'zod';
import { DevController } from '../dev-controller';
import { SmtpInbox } from './smtp-inbox';

const inboxQuerySchema = z.object({ to: emailSchema.or(z.literal('')).optional() });
type InboxQuery = z.infer<typeof inboxQuerySchema>;

@DevController('emails')
export class InboxController {
  constructor(private readonly inbox: SmtpInbox) {}

  @Get()
  listEmails(@Query({ schema: inboxQuerySchema }) { to }: InboxQuery): Email[] {
    return this.inbox.listEmails(to);
  }

  @Get(':index')
  @Header('Content-Type', 'text/html; charset=utf-8')
  getEmailHtml(@Param('index', ParseIntPipe) emailIndex: number): string {
    const email = this.inbox.listEmails()[emailIndex];
    if (!email) throw createNotFoundError('Email', String(emailIndex));
    return email.html;
  }
}
