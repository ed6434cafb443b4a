import { csvFormatQuerySchema, type CsvFormatQuery } from '@garbi/shared/admin/csv-exports';
import {
  importParamsSchema,
  importReportSchema,
  MAX_IMPORT_BYTES,
  type ImportParams,
  type ImportReport,
} from '@garbi/shared/admin/csv-imports';
import { Body, Controller, Get, Param, Post, Query, type StreamableFile } from '@nestjs/common';
import { ApiConsumes, ApiProduces } from '@nestjs/swagger';
import { z } from 'zod';
import { CurrentStaffMember, StaffOnly } from '../access/access.decorators';
import type { StaffMemberRow } from '../database/schema';
import { BodyLimit, ResponseSchema } from '../http/route-decorators';
import { CsvImportsService } from './csv-imports.service';

const csvFileSchema = z
  .unknown()
  .refine((body) => Buffer.isBuffer(body), 'Expected a file with the content type text/csv');

@StaffOnly('admin')
@Controller('admin/imports/:kind')
export class CsvImportsController {
  constructor(private readonly csvImportsService: CsvImportsService) {}

  @Get('template')
  @ApiProduces('text/csv')
  getTemplate(
    @Param({ schema: importParamsSchema }) { kind }: ImportParams,
    @Query({ schema: csvFormatQuerySchema }) { format }: CsvFormatQuery,
  ): StreamableFile {
    return this.csvImportsService.createTemplate(kind, format);
  }

  @Post('preview')
  @ApiConsumes('text/csv')
  @BodyLimit(MAX_IMPORT_BYTES)
  @ResponseSchema(importReportSchema)
  previewImport(
    @Param({ schema: importParamsSchema }) { kind }: ImportParams,
    @Body({ schema: csvFileSchema }) file: Buffer,
  ): Promise<ImportReport> {
    return this.csvImportsService.previewImport(kind, file);
  }

  @Post()
  @ApiConsumes('text/csv')
  @BodyLimit(MAX_IMPORT_BYTES)
  @ResponseSchema(importReportSchema)
  importFile(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @Param({ schema: importParamsSchema }) { kind }: ImportParams,
    @Body({ schema: csvFileSchema }) file: Buffer,
  ): Promise<ImportReport> {
    return this.csvImportsService.importFile(staffMember.id, kind, file);
  }
}
