import {
  auditPageSchema,
  auditQuerySchema,
  type AuditLogEntry,
  type AuditQuery,
} from '@garbi/shared/admin/audit';
import type { Page } from '@garbi/shared/admin/pagination';
import { Controller, Get, Query } from '@nestjs/common';
import { StaffOnly } from '../../access/access.decorators';
import { ResponseSchema } from '../../http/route-decorators';
import { AuditLogService } from './audit-log.service';

@StaffOnly('admin')
@Controller('admin/audit-entries')
export class AuditLogController {
  constructor(private readonly auditLog: AuditLogService) {}

  @Get()
  @ResponseSchema(auditPageSchema)
  listEntries(@Query({ schema: auditQuerySchema }) query: AuditQuery): Promise<Page<AuditLogEntry>> {
    return this.auditLog.listEntries(query);
  }
}
