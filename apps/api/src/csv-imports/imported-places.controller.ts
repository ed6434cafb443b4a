import { importedPlacesSummarySchema, type ImportedPlacesSummary } from '@garbi/shared/admin/csv-imports';
import { Controller, Delete, Get, HttpCode, HttpStatus } from '@nestjs/common';
import { CurrentStaffMember, StaffOnly } from '../access/access.decorators';
import type { StaffMemberRow } from '../database/schema';
import { ResponseSchema } from '../http/route-decorators';
import { ImportedPlacesService } from './imported-places.service';

@StaffOnly('admin')
@Controller('admin/places')
export class ImportedPlacesController {
  constructor(private readonly importedPlacesService: ImportedPlacesService) {}

  @Get()
  @ResponseSchema(importedPlacesSummarySchema)
  getSummary(): Promise<ImportedPlacesSummary> {
    return this.importedPlacesService.getSummary();
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  deletePlaces(@CurrentStaffMember() staffMember: StaffMemberRow): Promise<void> {
    return this.importedPlacesService.deletePlaces(staffMember.id);
  }
}
