import { languageSchema, MANDATE_SIGNED_PATH, type Language } from '@garbi/shared';
import { HttpStatus, Injectable } from '@nestjs/common';
import { z } from 'zod';
import { AppConfig } from '../config/app-config';
import { SettingsService } from '../settings/settings.service';
import {
  bankAccountFormSchema,
  parseBankAccount,
  type BankAccountErrors,
  type BankAccountForm,
} from './bank-account';
import { MandateSigningService, type MandateRequest, type Signature } from './mandate-signing.service';
import { MandatesService } from './mandates.service';
import { renderMandateForm, renderMandateNotice } from './render-mandate-pages';

/** The URL carries the language, so that an expired page is still translated. */
export const mandatePageQuerySchema = z.object({
  token: z.string().catch(''),
  language: languageSchema.catch('en'),
});
export type MandatePageQuery = z.infer<typeof mandatePageQuerySchema>;

export interface PageResponse {
  status: HttpStatus;
  html: string;
  location?: string;
}

function createExpiredResponse(language: Language): PageResponse {
  return { status: HttpStatus.GONE, html: renderMandateNotice(language, 'expired') };
}

function createSignedRedirect(language: Language): PageResponse {
  return { status: HttpStatus.SEE_OTHER, html: '', location: `${MANDATE_SIGNED_PATH}?language=${language}` };
}

@Injectable()
export class MandatePageService {
  constructor(
    private readonly config: AppConfig,
    private readonly settingsService: SettingsService,
    private readonly mandatesService: MandatesService,
    private readonly mandateSigning: MandateSigningService,
  ) {}

  async showForm({ token, language }: MandatePageQuery): Promise<PageResponse> {
    const request = await this.mandateSigning.findRequest(token);
    if (!request) return createExpiredResponse(language);
    if (request.mandateId) return createSignedRedirect(language);

    const values = bankAccountFormSchema.parse({ accountHolder: request.riderName });
    return { status: HttpStatus.OK, html: await this.renderForm(request, language, values, {}) };
  }

  async submitForm(
    { token, language }: MandatePageQuery,
    values: BankAccountForm,
    client: Pick<Signature, 'ipAddress' | 'userAgent'>,
  ): Promise<PageResponse> {
    const request = await this.mandateSigning.findRequest(token);
    if (!request) return createExpiredResponse(language);
    if (request.mandateId) return createSignedRedirect(language);

    const result = parseBankAccount(values);
    if (!result.isValid) {
      return {
        status: HttpStatus.BAD_REQUEST,
        html: await this.renderForm(request, language, values, result.errors),
      };
    }
    await this.mandateSigning.signMandate(request.userId, token, {
      account: result.account,
      language,
      ...client,
    });
    // This redirects, unless a newer request replaced this one before it could be signed.
    return this.showForm({ token, language });
  }

  showConfirmation({ language }: MandatePageQuery): PageResponse {
    return { status: HttpStatus.OK, html: renderMandateNotice(language, 'signed') };
  }

  private async renderForm(
    { userId, reference }: MandateRequest,
    language: Language,
    values: BankAccountForm,
    errors: BankAccountErrors,
  ): Promise<string> {
    const { creditor } = this.config;
    const { operatorAddress: creditorAddress } = await this.settingsService.getSettings();
    const { outstandingCents } = await this.mandatesService.getMandate(userId);
    return renderMandateForm({
      language,
      creditor,
      creditorAddress,
      reference,
      outstandingCents,
      values,
      errors,
    });
  }
}
