import { Injectable } from '@nestjs/common';
import { Clock } from '../adapters/clock';
import type { Transaction } from '../database/database';
import { outboxEmails } from '../database/schema';
import type { RiderEmail } from './rider-email';

@Injectable()
export class EmailOutbox {
  constructor(private readonly clock: Clock) {}

  /** Pass the transaction of the change that `email` reports, so that both commit or neither does. */
  async enqueueEmail(transaction: Transaction, userId: string, email: RiderEmail): Promise<void> {
    await transaction
      .insert(outboxEmails)
      .values({ userId, payload: email, nextAttemptAt: this.clock.getNow() });
  }
}
