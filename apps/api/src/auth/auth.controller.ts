import {
  sessionSchema,
  signInLinkRequestSchema,
  verifyLinkRequestSchema,
  type Session,
  type SignInLinkRequest,
  type VerifyLinkRequest,
} from '@garbi/shared';
import {
  Body,
  Controller,
  Delete,
  Get,
  Headers,
  HttpCode,
  HttpStatus,
  Post,
  Query,
  UseGuards,
} from '@nestjs/common';
import { z } from 'zod';
import { CurrentSessionToken, Public } from '../access/access.decorators';
import { RiderSessionsService } from '../access/rider-sessions.service';
import { ResponseSchema } from '../http/route-decorators';
import { HtmlPage } from '../pages/html-page.decorator';
import { ClientLimitGuard } from './client-limit.guard';
import { LinkPageService } from './link-page.service';
import { RiderSignInService } from './rider-sign-in.service';
import { SignInLinksService } from './sign-in-links.service';

/** A person reads the response, so a malformed token leads to the page of an invalid link and not to a JSON error. */
const linkPageQuerySchema = z.object({ token: verifyLinkRequestSchema.shape.token.catch('') });
type LinkPageQuery = z.infer<typeof linkPageQuerySchema>;

@Controller('auth')
export class AuthController {
  constructor(
    private readonly links: SignInLinksService,
    private readonly linkPage: LinkPageService,
    private readonly riderSignIn: RiderSignInService,
    private readonly sessions: RiderSessionsService,
  ) {}

  @Public()
  @Post('link')
  @UseGuards(ClientLimitGuard)
  @HttpCode(HttpStatus.ACCEPTED)
  sendLink(@Body({ schema: signInLinkRequestSchema }) request: SignInLinkRequest): Promise<void> {
    return this.links.sendLink({ ...request, audience: 'rider' });
  }

  @Public()
  @Get('open')
  @HtmlPage()
  getLinkPage(
    @Query({ schema: linkPageQuerySchema }) { token }: LinkPageQuery,
    @Headers('accept-language') acceptLanguage?: string,
  ): Promise<string> {
    return this.linkPage.renderLinkPage(token, acceptLanguage);
  }

  @Public()
  @Post('verify')
  @ResponseSchema(sessionSchema)
  verifyLink(@Body({ schema: verifyLinkRequestSchema }) request: VerifyLinkRequest): Promise<Session> {
    return this.riderSignIn.verifyLink(request);
  }

  @Delete('session')
  @HttpCode(HttpStatus.NO_CONTENT)
  revokeSession(@CurrentSessionToken() sessionToken: string): Promise<void> {
    return this.sessions.revokeSession(sessionToken);
  }
}
