import { Module } from '@nestjs/common';
import { PaymentsModule } from '../payments/payments.module';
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
export class CollectionsModule {}
