import { pageQuerySchema, type Page, type PageQuery } from '@garbi/shared/admin/pagination';
import {
  bankAccountSchema,
  dueRefundPageSchema,
  type BankAccount,
  type DueRefund,
} from '@garbi/shared/admin/refunds';
import { Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { CurrentStaffMember, StaffOnly } from '../../access/access.decorators';
import type { StaffMemberRow } from '../../database/schema';
import { ResponseSchema } from '../../http/route-decorators';
import { IdParam } from '../../http/validation';
import { RefundsService } from '../../payments/refunds.service';
import { RefundQueueService } from './refund-queue.service';

@StaffOnly('admin')
@Controller('admin/refunds')
export class RefundQueueController {
  constructor(
    private readonly queue: RefundQueueService,
    private readonly refunds: RefundsService,
  ) {}

  @StaffOnly('support')
  @Get()
  @ResponseSchema(dueRefundPageSchema)
  listDueRefunds(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<DueRefund>> {
    return this.queue.listDueRefunds(query);
  }

  @Get(':id/bank-account')
  @ResponseSchema(bankAccountSchema)
  viewBankAccount(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @IdParam() refundId: string,
  ): Promise<BankAccount> {
    return this.queue.viewBankAccount(staffMember.id, refundId);
  }

  @Post(':id/mark-paid')
  @HttpCode(HttpStatus.NO_CONTENT)
  markRefundPaid(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @IdParam() refundId: string,
  ): Promise<void> {
    return this.refunds.markRefundPaid(staffMember.id, refundId);
  }
}
