import {
  bankFileEntriesQuerySchema,
  bankFileEntryPageSchema,
  bankFileImportSchema,
  bankFilePageSchema,
  bankFileSchema,
  importBankFileRequestSchema,
  MAX_BANK_FILE_BYTES,
  type BankFile,
  type BankFileEntriesQuery,
  type BankFileEntry,
  type BankFileImport,
  type ImportBankFileRequest,
} from '@garbi/shared/admin/collections';
import { pageQuerySchema, type Page, type PageQuery } from '@garbi/shared/admin/pagination';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { CurrentStaffMember, StaffOnly } from '../access/access.decorators';
import type { StaffMemberRow } from '../database/schema';
import { BodyLimit, ResponseSchema } from '../http/route-decorators';
import { IdParam } from '../http/validation';
import { BankFileImportService } from './bank-file-import.service';
import { BankFilesService } from './bank-files.service';

/** JSON writes each quote, tab and line break of the file as two bytes. */
const MAX_IMPORT_REQUEST_BYTES = 2 * MAX_BANK_FILE_BYTES;

@StaffOnly('admin')
@Controller('admin/collections/bank-files')
export class BankFilesController {
  constructor(
    private readonly bankFilesService: BankFilesService,
    private readonly bankFileImport: BankFileImportService,
  ) {}

  @Get()
  @ResponseSchema(bankFilePageSchema)
  listBankFiles(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<BankFile>> {
    return this.bankFilesService.listBankFiles(query);
  }

  @Post()
  @BodyLimit(MAX_IMPORT_REQUEST_BYTES)
  @ResponseSchema(bankFileImportSchema)
  importBankFile(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @Body({ schema: importBankFileRequestSchema }) request: ImportBankFileRequest,
  ): Promise<BankFileImport> {
    return this.bankFileImport.importBankFile(staffMember.id, request);
  }

  @Get(':id')
  @ResponseSchema(bankFileSchema)
  getBankFile(@IdParam() bankFileId: string): Promise<BankFile> {
    return this.bankFilesService.getBankFile(bankFileId);
  }

  @Get(':id/entries')
  @ResponseSchema(bankFileEntryPageSchema)
  listEntries(
    @IdParam() bankFileId: string,
    @Query({ schema: bankFileEntriesQuerySchema }) query: BankFileEntriesQuery,
  ): Promise<Page<BankFileEntry>> {
    return this.bankFilesService.listEntries(bankFileId, query);
  }
}
