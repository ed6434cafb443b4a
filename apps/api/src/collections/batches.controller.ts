import {
  batchPageSchema,
  batchPaymentPageSchema,
  batchPaymentsQuerySchema,
  batchSchema,
  collectionsSummarySchema,
  type Batch,
  type BatchPayment,
  type BatchPaymentsQuery,
  type CollectionsSummary,
} from '@garbi/shared/admin/collections';
import { pageQuerySchema, type Page, type PageQuery } from '@garbi/shared/admin/pagination';
import { Controller, Get, Header, HttpStatus, Post, Query, type StreamableFile } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import { CurrentStaffMember, StaffOnly } from '../access/access.decorators';
import type { StaffMemberRow } from '../database/schema';
import { ResponseSchema } from '../http/route-decorators';
import { IdParam } from '../http/validation';
import { BatchCreationService } from './batch-creation.service';
import { BatchesService } from './batches.service';

@StaffOnly('admin')
@Controller('admin/collections')
export class BatchesController {
  constructor(
    private readonly batchesService: BatchesService,
    private readonly batchCreation: BatchCreationService,
  ) {}

  @Get()
  @ResponseSchema(collectionsSummarySchema)
  getSummary(): Promise<CollectionsSummary> {
    return this.batchesService.getSummary();
  }

  @Get('batches')
  @ResponseSchema(batchPageSchema)
  listBatches(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<Batch>> {
    return this.batchesService.listBatches(query);
  }

  @Post('batches')
  @ResponseSchema(batchSchema, HttpStatus.CREATED)
  createBatch(@CurrentStaffMember() staffMember: StaffMemberRow): Promise<Batch> {
    return this.batchCreation.createBatch(staffMember.id);
  }

  @Get('batches/:id')
  @ResponseSchema(batchSchema)
  getBatch(@IdParam() batchId: string): Promise<Batch> {
    return this.batchesService.getBatch(batchId);
  }

  @Get('batches/:id/payments')
  @ResponseSchema(batchPaymentPageSchema)
  listPayments(
    @IdParam() batchId: string,
    @Query({ schema: batchPaymentsQuerySchema }) query: BatchPaymentsQuery,
  ): Promise<Page<BatchPayment>> {
    return this.batchesService.listPayments(batchId, query);
  }

  @Get('batches/:id/file')
  @Header('Cache-Control', 'no-store')
  @ApiProduces('application/xml')
  downloadBatch(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @IdParam() batchId: string,
  ): Promise<StreamableFile> {
    return this.batchesService.downloadBatch(staffMember.id, batchId);
  }

  @Post('batches/:id/sent')
  @ResponseSchema(batchSchema)
  markBatchSent(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @IdParam() batchId: string,
  ): Promise<Batch> {
    return this.batchesService.markBatchSent(staffMember.id, batchId);
  }
}
