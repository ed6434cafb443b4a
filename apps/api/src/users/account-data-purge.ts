import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subHours } from 'date-fns/subHours';
import { lte } from 'drizzle-orm';
import { Database } from '../database/database';
import { restrictedRecords, sessions, signInLinks, staffSessions } from '../database/schema';
import { JobScheduler } from '../jobs/job-scheduler';
import { EXPIRED_LINK_HOURS } from '../terms/retention-periods';

@Injectable()
export class AccountDataPurge implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobScheduler: JobScheduler,
  ) {}

  onModuleInit(): void {
    this.jobScheduler.registerJob('purgeExpiredAccountData', (now) => this.purgeExpiredData(now));
  }

  private async purgeExpiredData(now: Date): Promise<void> {
    await this.database.delete(restrictedRecords).where(lte(restrictedRecords.purgeAt, now));
    await this.database
      .delete(signInLinks)
      .where(lte(signInLinks.expiresAt, subHours(now, EXPIRED_LINK_HOURS)));
    await this.database.delete(sessions).where(lte(sessions.expiresAt, now));
    await this.database.delete(staffSessions).where(lte(staffSessions.expiresAt, now));
  }
}
