import { Database } from '@garbi/api/database/database';
import { payments } from '@garbi/api/database/schema/index';
import { ApiError } from '@garbi/api/http/api-error';
import { IdParam } from '@garbi/api/http/validation';
import { HttpCode, HttpStatus, Post } from '@nestjs/common';
import { desc, eq } from 'drizzle-orm';
import { DevController } from '../dev-controller';
import { FakeMandateProvider } from './fake-mandate-provider';

@DevController('trips')
export class BankController {
  constructor(
    private readonly database: Database,
    private readonly bank: FakeMandateProvider,
  ) {}

  @Post(':id/decline-payment')
  @HttpCode(HttpStatus.OK)
  async declinePayment(@IdParam() tripId: string): Promise<{ paymentId: string }> {
    const [payment] = await this.database
      .select()
      .from(payments)
      .where(eq(payments.tripId, tripId))
      .orderBy(desc(payments.attemptNumber))
      .limit(1);
    if (!payment) throw new ApiError('not_found', `Trip ${tripId} has no payment`);

    await this.bank.declinePayment(payment.id);
    return { paymentId: payment.id };
  }
}
