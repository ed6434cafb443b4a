import {
  bankFileEntriesQuerySchema,
  bankFileEntryPageSchema,
  bankFileImportSchema,
  bankFilePageSchema,
  bankFileSchema,
  importBankFileQuerySchema,
  MAX_BANK_FILE_BYTES,
  type BankFile,
  type BankFileEntriesQuery,
  type BankFileEntry,
  type BankFileImport,
  type ImportBankFileQuery,
} from '@garbi/shared/admin/collections';
import { pageQuerySchema, type Page, type PageQuery } from '@garbi/shared/admin/pagination';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { ApiConsumes } from '@nestjs/swagger';
import { z } from 'zod';
import { CurrentStaffMember, StaffOnly } from '../access/access.decorators';
import type { StaffMemberRow } from '../database/schema';
import { BodyLimit, ResponseSchema } from '../http/route-decorators';
import { IdParam } from '../http/validation';
import { BankFileContent } from './bank-file-content';
import { BankFileImportService } from './bank-file-import.service';
import { BankFilesService } from './bank-files.service';

const xmlFileSchema = z
  .unknown()
  .refine((body) => body instanceof BankFileContent, 'Expected a file with the content type application/xml');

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
  @ApiConsumes('application/xml')
  @BodyLimit(MAX_BANK_FILE_BYTES)
  @ResponseSchema(bankFileImportSchema)
  importBankFile(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @Query({ schema: importBankFileQuerySchema }) { fileName }: ImportBankFileQuery,
    @Body({ schema: xmlFileSchema }) content: BankFileContent,
  ): Promise<BankFileImport> {
    return this.bankFileImport.importBankFile(staffMember.id, fileName, content);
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
