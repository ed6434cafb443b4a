import {
  operatorSettingsSchema,
  updateSettingsRequestSchema,
  type OperatorSettings,
} from '@garbi/shared/admin/settings';
import { Body, Controller, Get, Put } from '@nestjs/common';
import { CurrentStaffMember, StaffOnly } from '../../access/access.decorators';
import type { StaffMemberRow } from '../../database/schema';
import { ResponseSchema } from '../../http/route-decorators';
import { OperatorSettingsService } from './operator-settings.service';

@StaffOnly('admin')
@Controller('admin/settings')
export class OperatorSettingsController {
  constructor(private readonly settings: OperatorSettingsService) {}

  @Get()
  @ResponseSchema(operatorSettingsSchema)
  getSettings(): Promise<OperatorSettings> {
    return this.settings.getSettings();
  }

  @Put()
  @ResponseSchema(operatorSettingsSchema)
  updateSettings(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @Body({ schema: updateSettingsRequestSchema }) values: OperatorSettings,
  ): Promise<OperatorSettings> {
    return this.settings.updateSettings(staffMember.id, values);
  }
}
