import { Module, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyAdapter } from '@nestjs/platform-fastify';
import { PaymentsModule } from '../payments/payments.module';
import { acceptFileBodies } from '../uploads/file-body';
import { BankFileImportService } from './bank-file-import.service';
import { BankFilesController } from './bank-files.controller';
import { BankFilesService } from './bank-files.service';
import { BatchCreationService } from './batch-creation.service';
import { BatchesController } from './batches.controller';
import { BatchesService } from './batches.service';

@Module({
  imports: [PaymentsModule],
  controllers: [BankFilesController, BatchesController],
  providers: [BankFileImportService, BankFilesService, BatchCreationService, BatchesService],
})
export class CollectionsModule implements OnModuleInit {
  constructor(private readonly adapterHost: HttpAdapterHost<FastifyAdapter>) {}

  onModuleInit(): void {
    acceptFileBodies(this.adapterHost.httpAdapter, 'application/xml');
  }
}
