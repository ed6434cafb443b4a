import {
  dailyTotalListSchema,
  overviewSchema,
  type DailyTotal,
  type Overview,
} from '@garbi/shared/admin/overview';
import { Controller, Get } from '@nestjs/common';
import { StaffOnly } from '../../access/access.decorators';
import { ResponseSchema } from '../../http/route-decorators';
import { DailyTotalsService } from './daily-totals.service';
import { OverviewService } from './overview.service';

@StaffOnly('support')
@Controller('admin/overview')
export class OverviewController {
  constructor(
    private readonly overview: OverviewService,
    private readonly dailyTotals: DailyTotalsService,
  ) {}

  @Get()
  @ResponseSchema(overviewSchema)
  getOverview(): Promise<Overview> {
    return this.overview.getOverview();
  }

  @Get('daily-totals')
  @ResponseSchema(dailyTotalListSchema)
  listDailyTotals(): Promise<DailyTotal[]> {
    return this.dailyTotals.listDailyTotals();
  }
}
