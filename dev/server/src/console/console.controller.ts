import { emailSchema } from '@garbi/shared';
import { Body, Get, Header, Post } from '@nestjs/common';
import { z } from 'zod';
import { DevController } from '../dev-controller';
import { ConsoleService } from './console.service';
import { renderConsolePage, renderPanels } from './render-console';
import { TestLoginsService } from './test-logins.service';

const linkRequestSchema = z.object({ email: emailSchema });
type LinkRequest = z.infer<typeof linkRequestSchema>;

@DevController('')
export class ConsoleController {
  constructor(
    private readonly consoleService: ConsoleService,
    private readonly testLogins: TestLoginsService,
  ) {}

  @Get()
  @Header('Content-Type', 'text/html; charset=utf-8')
  @Header('Content-Security-Policy', "default-src 'self' 'unsafe-inline' data: http://localhost:*")
  async getConsolePage(): Promise<string> {
    return renderConsolePage(await this.consoleService.listColumns());
  }

  @Get('panels')
  async getPanels(): Promise<string> {
    return renderPanels(await this.consoleService.listColumns());
  }

  @Post('sign-in-links')
  async createSignInLink(
    @Body({ schema: linkRequestSchema }) { email }: LinkRequest,
  ): Promise<{ url: string }> {
    return { url: await this.testLogins.sendSignInLink(email) };
  }
}
