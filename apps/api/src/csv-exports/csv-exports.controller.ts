import {
  exportParamsSchema,
  exportQuerySchema,
  type ExportParams,
  type ExportQuery,
} from '@garbi/shared/admin/csv-exports';
import { Controller, Get, Param, Query, type StreamableFile } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import { CurrentStaffMember, StaffOnly } from '../access/access.decorators';
import type { StaffMemberRow } from '../database/schema';
import { CsvExportsService } from './csv-exports.service';

@StaffOnly('admin')
@Controller('admin/exports')
export class CsvExportsController {
  constructor(private readonly csvExportsService: CsvExportsService) {}

  @Get(':kind')
  @ApiProduces('text/csv')
  exportFile(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @Param({ schema: exportParamsSchema }) { kind }: ExportParams,
    @Query({ schema: exportQuerySchema }) query: ExportQuery,
  ): Promise<StreamableFile> {
    return this.csvExportsService.exportFile(staffMember.id, kind, query);
  }
}
