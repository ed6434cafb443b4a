import type { Page } from '@garbi/shared/admin/pagination';
import {
  riderDetailSchema,
  riderPageSchema,
  riderQuerySchema,
  type RiderDetail,
  type RiderQuery,
  type RiderSummary,
} from '@garbi/shared/admin/riders';
import { Controller, Get, Query } from '@nestjs/common';
import { StaffOnly } from '../../access/access.decorators';
import { ResponseSchema } from '../../http/route-decorators';
import { IdParam } from '../../http/validation';
import { RiderDirectoryService } from './rider-directory.service';

@StaffOnly('support')
@Controller('admin/riders')
export class RiderDirectoryController {
  constructor(private readonly directory: RiderDirectoryService) {}

  @Get()
  @ResponseSchema(riderPageSchema)
  listRiders(@Query({ schema: riderQuerySchema }) query: RiderQuery): Promise<Page<RiderSummary>> {
    return this.directory.listRiders(query);
  }

  @Get(':id')
  @ResponseSchema(riderDetailSchema)
  getRider(@IdParam() riderId: string): Promise<RiderDetail> {
    return this.directory.getRider(riderId);
  }
}
