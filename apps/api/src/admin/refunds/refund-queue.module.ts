import { Module } from '@nestjs/common';
import { MandatesModule } from '../../mandates/mandates.module';
import { PaymentsModule } from '../../payments/payments.module';
import { UsersModule } from '../../users/users.module';
import { RefundQueueController } from './refund-queue.controller';
import { RefundQueueService } from './refund-queue.service';

@Module({
  imports: [MandatesModule, PaymentsModule, UsersModule],
  controllers: [RefundQueueController],
  providers: [RefundQueueService],
})
export class RefundQueueModule {}
