import { Module } from '@nestjs/common';
import { EmailsModule } from '../emails/emails.module';
import { PaymentEventsService } from './payment-events.service';
import { PaymentQueueService } from './payment-queue.service';
import { PaymentSchedulingService } from './payment-scheduling.service';
import { RefundsService } from './refunds.service';
import { TripChargesService } from './trip-charges.service';

@Module({
  imports: [EmailsModule],
  providers: [
    PaymentEventsService,
    PaymentQueueService,
    PaymentSchedulingService,
    RefundsService,
    TripChargesService,
  ],
  exports: [PaymentEventsService, PaymentSchedulingService, RefundsService, TripChargesService],
})
export class PaymentsModule {}
