import type { Email } from '@garbi/api/adapters/mailer';
import { emailSchema } from '@garbi/shared';
import { Get, Query } from '@nestjs/common';
import { z } from 'zod';
import { DevController } from '../dev-controller';
import { SmtpInbox } from './smtp-inbox';

const inboxQuerySchema = z.object({ to: emailSchema.optional() });
type InboxQuery = z.infer<typeof inboxQuerySchema>;

@DevController('emails')
export class InboxController {
  constructor(private readonly inbox: SmtpInbox) {}

  @Get()
  listEmails(@Query({ schema: inboxQuerySchema }) { to }: InboxQuery): Email[] {
    return this.inbox.listEmails(to);
  }
}
