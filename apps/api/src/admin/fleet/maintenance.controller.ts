import {
  vehicleCommandRequestSchema,
  vehicleCommandResponseSchema,
  type VehicleCommandRequest,
  type VehicleCommandResponse,
} from '@garbi/shared/admin/fleet';
import { Body, Controller, Delete, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { CurrentStaffMember, StaffOnly } from '../../access/access.decorators';
import type { StaffMemberRow } from '../../database/schema';
import { ResponseSchema } from '../../http/route-decorators';
import { IdParam } from '../../http/validation';
import { MaintenanceService } from '../../vehicles/maintenance.service';

@StaffOnly('support')
@Controller('admin/vehicles/:id')
export class MaintenanceController {
  constructor(private readonly maintenance: MaintenanceService) {}

  @Post('maintenance')
  @HttpCode(HttpStatus.NO_CONTENT)
  startMaintenance(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @IdParam() vehicleId: string,
  ): Promise<void> {
    return this.maintenance.startMaintenance(staffMember.id, vehicleId);
  }

  @Delete('maintenance')
  @HttpCode(HttpStatus.NO_CONTENT)
  endMaintenance(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @IdParam() vehicleId: string,
  ): Promise<void> {
    return this.maintenance.endMaintenance(staffMember.id, vehicleId);
  }

  @Post('commands')
  @ResponseSchema(vehicleCommandResponseSchema)
  async sendCommand(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @IdParam() vehicleId: string,
    @Body({ schema: vehicleCommandRequestSchema }) { command }: VehicleCommandRequest,
  ): Promise<VehicleCommandResponse> {
    return { result: await this.maintenance.sendCommand(staffMember.id, vehicleId, command) };
  }
}
