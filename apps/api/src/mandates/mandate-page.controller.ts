import { MANDATE_SIGNED_PATH } from '@garbi/shared';
import { Body, Controller, Get, Headers, Ip, Post, Query, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { Public } from '../access/access.decorators';
import { AppConfig } from '../config/app-config';
import { HtmlPage } from '../pages/html-page.decorator';
import { bankAccountFormSchema, type BankAccountForm } from './bank-account';
import {
  mandatePageQuerySchema,
  MandatePageService,
  type MandatePageQuery,
  type PageResponse,
} from './mandate-page.service';
import { MANDATE_FORM_PATH } from './mandates.service';

const CONTENT_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:; form-action 'self'; base-uri 'none'";

/** The token in the URL authenticates these pages, because a web view has no bearer token. */
@Public()
@ApiExcludeController()
@Controller()
export class MandatePageController {
  constructor(
    private readonly config: AppConfig,
    private readonly mandatePage: MandatePageService,
  ) {}

  @Get(MANDATE_FORM_PATH)
  @HtmlPage()
  async showForm(
    @Query({ schema: mandatePageQuerySchema }) query: MandatePageQuery,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    this.sendPage(reply, await this.mandatePage.showForm(query));
  }

  @Post(MANDATE_FORM_PATH)
  @HtmlPage()
  async submitForm(
    @Query({ schema: mandatePageQuerySchema }) query: MandatePageQuery,
    @Body({ schema: bankAccountFormSchema }) values: BankAccountForm,
    @Res() reply: FastifyReply,
    @Ip() ipAddress: string,
    @Headers('user-agent') userAgent: string = '',
  ): Promise<void> {
    this.sendPage(reply, await this.mandatePage.submitForm(query, values, { ipAddress, userAgent }));
  }

  @Get(MANDATE_SIGNED_PATH)
  @HtmlPage()
  showConfirmation(
    @Query({ schema: mandatePageQuerySchema }) query: MandatePageQuery,
    @Res() reply: FastifyReply,
  ): void {
    this.sendPage(reply, this.mandatePage.showConfirmation(query));
  }

  private sendPage(reply: FastifyReply, { status, html, location }: PageResponse): void {
    const { frameAncestors } = this.config;
    reply.header(
      'Content-Security-Policy',
      `${CONTENT_POLICY}; frame-ancestors ${frameAncestors.join(' ') || "'none'"}`,
    );
    if (frameAncestors.length > 0) reply.raw.removeHeader('X-Frame-Options');
    if (location) reply.header('Location', location);
    void reply.status(status).send(html);
  }
}
