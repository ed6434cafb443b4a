import {
  plateLookupRequestSchema,
  plateMatchListSchema,
  type PlateLookupRequest,
  type PlateMatch,
} from '@garbi/shared/admin/fines';
import { Body, Controller, Post } from '@nestjs/common';
import { CurrentStaffMember, StaffOnly } from '../../access/access.decorators';
import type { StaffMemberRow } from '../../database/schema';
import { ResponseSchema } from '../../http/route-decorators';
import { PlateLookupService } from './plate-lookup.service';

@StaffOnly('admin')
@Controller('admin/plate-lookups')
export class PlateLookupController {
  constructor(private readonly plateLookup: PlateLookupService) {}

  @Post()
  @ResponseSchema(plateMatchListSchema)
  lookUpPlate(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @Body({ schema: plateLookupRequestSchema }) request: PlateLookupRequest,
  ): Promise<PlateMatch[]> {
    return this.plateLookup.lookUpPlate(staffMember.id, request);
  }
}
