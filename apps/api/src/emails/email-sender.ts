import type { Language } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { Mailer } from '../adapters/mailer';
import { AppConfig } from '../config/app-config';
import { SettingsService } from '../settings/settings.service';
import type { EmailContent } from './email-content';
import { EMAIL_LOGO_PATH } from './email-logo.controller';
import { renderEmail } from './render-email';
import { EMAIL_TEXTS } from './texts';

@Injectable()
export class EmailSender {
  constructor(
    private readonly config: AppConfig,
    private readonly mailer: Mailer,
    private readonly settings: SettingsService,
  ) {}

  /** Sends `content` in Garbí's layout, at once and with no retry. Call outside a transaction. */
  async sendEmail(to: string, language: Language, content: EmailContent): Promise<void> {
    const { operatorLegalName, operatorTaxId, operatorAddress } = await this.settings.getSettings();
    const operatorLine = [operatorLegalName, operatorTaxId, operatorAddress].filter(Boolean).join(' · ');
    const footerLines = [EMAIL_TEXTS[language].labels.tagline, operatorLine].filter(Boolean);
    const logoUrl = `${this.config.publicUrl}${EMAIL_LOGO_PATH}`;
    await this.mailer.sendEmail({ to, ...renderEmail({ ...content, language, logoUrl, footerLines }) });
  }
}
