import type { QueueSizes } from '@garbi/shared/admin/queues';
import { Injectable } from '@nestjs/common';
import { eq, isNull } from 'drizzle-orm';
import { Database } from '../../database/database';
import { licences, refunds, supportMessages, trips } from '../../database/schema';

@Injectable()
export class QueuesService {
  constructor(private readonly database: Database) {}

  async getQueueSizes(): Promise<QueueSizes> {
    return {
      licences: await this.database.$count(licences, isNull(licences.reviewedAt)),
      messages: await this.database.$count(supportMessages, isNull(supportMessages.repliedAt)),
      disputes: await this.database.$count(trips, eq(trips.state, 'disputed')),
      refunds: await this.database.$count(refunds, isNull(refunds.paidAt)),
    };
  }
}
