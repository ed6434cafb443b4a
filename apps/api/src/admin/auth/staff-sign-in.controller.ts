import { verifyLinkRequestSchema, type VerifyLinkRequest } from '@garbi/shared';
import {
  STAFF_SESSION_COOKIE,
  staffLinkRequestSchema,
  type StaffLinkRequest,
} from '@garbi/shared/admin/session';
import { Body, Controller, HttpCode, HttpStatus, Post, Res, UseGuards } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Public } from '../../access/access.decorators';
import { ClientLimitGuard } from '../../auth/client-limit.guard';
import { AppConfig } from '../../config/app-config';
import { getSessionCookieOptions } from './session-cookie';
import { StaffSignInService } from './staff-sign-in.service';

@Public()
@Controller('admin/auth')
export class StaffSignInController {
  constructor(
    private readonly config: AppConfig,
    private readonly signIn: StaffSignInService,
  ) {}

  @Post('link')
  @UseGuards(ClientLimitGuard)
  @HttpCode(HttpStatus.ACCEPTED)
  requestLink(@Body({ schema: staffLinkRequestSchema }) { email }: StaffLinkRequest): void {
    this.signIn.requestLink(email);
  }

  @Post('verify')
  @HttpCode(HttpStatus.NO_CONTENT)
  async verifyLink(
    @Body({ schema: verifyLinkRequestSchema }) request: VerifyLinkRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<void> {
    const sessionToken = await this.signIn.verifyLink(request);
    void reply.setCookie(STAFF_SESSION_COOKIE, sessionToken, getSessionCookieOptions(this.config));
  }
}
