import { STAFF_SESSION_COOKIE, staffSessionSchema, type StaffSession } from '@garbi/shared/admin/session';
import { Controller, Delete, Get, HttpCode, HttpStatus, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { CurrentSessionToken, CurrentStaffMember, StaffOnly } from '../../access/access.decorators';
import { StaffSessionsService } from '../../access/staff-sessions.service';
import { Clock } from '../../adapters/clock';
import { AppConfig } from '../../config/app-config';
import type { StaffMemberRow } from '../../database/schema';
import { ResponseSchema } from '../../http/route-decorators';
import { toStaffMember } from '../staff/to-staff-member';
import { getSessionCookieOptions } from './session-cookie';

@StaffOnly('support')
@Controller('admin/session')
export class StaffSessionController {
  constructor(
    private readonly config: AppConfig,
    private readonly clock: Clock,
    private readonly sessions: StaffSessionsService,
  ) {}

  @Get()
  @ResponseSchema(staffSessionSchema)
  getSession(@CurrentStaffMember() staffMember: StaffMemberRow): StaffSession {
    return { staffMember: toStaffMember(staffMember), serverTime: this.clock.getNow().toISOString() };
  }

  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  async revokeSession(
    @CurrentSessionToken() sessionToken: string,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<void> {
    await this.sessions.revokeSession(sessionToken);
    void reply.clearCookie(STAFF_SESSION_COOKIE, getSessionCookieOptions(this.config));
  }
}
