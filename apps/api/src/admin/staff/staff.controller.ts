import { textPageQuerySchema, type Page, type TextPageQuery } from '@garbi/shared/admin/pagination';
import {
  createStaffMemberRequestSchema,
  staffMemberPageSchema,
  staffMemberSchema,
  updateStaffMemberRequestSchema,
  type CreateStaffMemberRequest,
  type StaffMember,
  type UpdateStaffMemberRequest,
} from '@garbi/shared/admin/staff';
import { Body, Controller, Get, HttpStatus, Post, Put, Query } from '@nestjs/common';
import { CurrentStaffMember, StaffOnly } from '../../access/access.decorators';
import type { StaffMemberRow } from '../../database/schema';
import { ResponseSchema } from '../../http/route-decorators';
import { IdParam } from '../../http/validation';
import { StaffService } from './staff.service';

@StaffOnly('admin')
@Controller('admin/staff')
export class StaffController {
  constructor(private readonly staff: StaffService) {}

  @Get()
  @ResponseSchema(staffMemberPageSchema)
  listStaffMembers(@Query({ schema: textPageQuerySchema }) query: TextPageQuery): Promise<Page<StaffMember>> {
    return this.staff.listStaffMembers(query);
  }

  @Post()
  @ResponseSchema(staffMemberSchema, HttpStatus.CREATED)
  createStaffMember(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @Body({ schema: createStaffMemberRequestSchema }) request: CreateStaffMemberRequest,
  ): Promise<StaffMember> {
    return this.staff.createStaffMember(staffMember.id, request);
  }

  @Put(':id')
  @ResponseSchema(staffMemberSchema)
  updateStaffMember(
    @CurrentStaffMember() staffMember: StaffMemberRow,
    @IdParam() targetId: string,
    @Body({ schema: updateStaffMemberRequestSchema }) request: UpdateStaffMemberRequest,
  ): Promise<StaffMember> {
    return this.staff.updateStaffMember(staffMember.id, targetId, request);
  }
}
