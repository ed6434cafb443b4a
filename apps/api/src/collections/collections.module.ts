import { Module, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { PaymentsModule } from '../payments/payments.module';
import { BankFileContent } from './bank-file-content';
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
  constructor(private readonly adapterHost: HttpAdapterHost) {}

  onModuleInit(): void {
    const fastify = this.adapterHost.httpAdapter.getInstance<FastifyInstance>();
    fastify.addContentTypeParser(
      'application/xml',
      (request: FastifyRequest, chunks: AsyncIterable<Buffer>) =>
        BankFileContent.compressChunks(chunks, request.routeOptions.bodyLimit),
    );
  }
}
