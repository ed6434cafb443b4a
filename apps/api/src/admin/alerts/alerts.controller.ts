import { vehicleAlertPageSchema, type VehicleAlert } from '@garbi/shared/admin/alerts';
import { textPageQuerySchema, type Page, type TextPageQuery } from '@garbi/shared/admin/pagination';
import { Controller, Get, Query } from '@nestjs/common';
import { StaffOnly } from '../../access/access.decorators';
import { ResponseSchema } from '../../http/route-decorators';
import { AlertsService } from './alerts.service';

@StaffOnly('support')
@Controller('admin/alerts')
export class AlertsController {
  constructor(private readonly alerts: AlertsService) {}

  @Get()
  @ResponseSchema(vehicleAlertPageSchema)
  listAlerts(@Query({ schema: textPageQuerySchema }) query: TextPageQuery): Promise<Page<VehicleAlert>> {
    return this.alerts.listAlerts(query);
  }
}
