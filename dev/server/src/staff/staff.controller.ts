import { StaffSessionsService } from '@garbi/api/access/staff-sessions.service';
import { Clock } from '@garbi/api/adapters/clock';
import { Database } from '@garbi/api/database/database';
import { getSingleRow } from '@garbi/api/database/query-results';
import { staffMembers, type StaffMemberRow } from '@garbi/api/database/schema/index';
import { STAFF_ROLES } from '@garbi/shared/admin/staff';
import { Body, Post } from '@nestjs/common';
import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { DevController } from '../dev-controller';

const staffOptionsSchema = z.object({ role: z.enum(STAFF_ROLES).default('admin') }).prefault({});
type StaffOptions = z.infer<typeof staffOptionsSchema>;

export interface StaffSession {
  sessionToken: string;
  staffMember: Omit<StaffMemberRow, 'createdAt'>;
}

@DevController('staff')
export class StaffController {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly sessions: StaffSessionsService,
  ) {}

  @Post()
  async createStaffMember(
    @Body({ schema: staffOptionsSchema }) { role }: StaffOptions,
  ): Promise<StaffSession> {
    const email = `staff-${randomBytes(4).toString('hex')}@garbi.example`;
    const values = { email, fullName: 'Núria Vidal', role, createdAt: this.clock.getNow() };
    const staffMember = getSingleRow(await this.database.insert(staffMembers).values(values).returning());
    return { staffMember, sessionToken: await this.sessions.createSession(this.database, staffMember.id) };
  }
}
