import { Injectable } from '@nestjs/common';
import { addHours } from 'date-fns/addHours';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import { Clock } from '../adapters/clock';
import { generateToken, hashToken } from '../crypto/tokens';
import { Database, type QueryExecutor } from '../database/database';
import { staffMembers, staffSessions, type StaffMemberRow } from '../database/schema';

export const STAFF_SESSION_HOURS = 12;

@Injectable()
export class StaffSessionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Returns the new session's token. */
  async createSession(executor: QueryExecutor, staffId: string): Promise<string> {
    const sessionToken = generateToken();
    const expiresAt = addHours(this.clock.getNow(), STAFF_SESSION_HOURS);
    await executor.insert(staffSessions).values({ tokenHash: hashToken(sessionToken), staffId, expiresAt });
    return sessionToken;
  }

  /** Not cached, so a change of role or a deactivation applies at once in every process. */
  async findStaffMember(sessionToken: string): Promise<StaffMemberRow | undefined> {
    const [staffMember] = await this.database
      .select(getTableColumns(staffMembers))
      .from(staffSessions)
      .innerJoin(staffMembers, eq(staffMembers.id, staffSessions.staffId))
      .where(
        and(
          eq(staffSessions.tokenHash, hashToken(sessionToken)),
          gt(staffSessions.expiresAt, this.clock.getNow()),
          eq(staffMembers.isActive, true),
        ),
      );
    return staffMember;
  }

  async revokeSession(sessionToken: string): Promise<void> {
    await this.database.delete(staffSessions).where(eq(staffSessions.tokenHash, hashToken(sessionToken)));
  }
}
