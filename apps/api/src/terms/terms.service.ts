import type { Language, Terms } from '@garbi/shared';
import { Injectable } from '@nestjs/common';
import { SettingsService } from '../settings/settings.service';
import { formatLegalFacts } from './legal-facts';
import { TERMS_VERSION } from './terms-version';
import { createCatalanPrivacyNotice } from './texts/ca/privacy-notice';
import { createCatalanTerms } from './texts/ca/terms-of-use';
import { createEnglishPrivacyNotice } from './texts/en/privacy-notice';
import { createEnglishTerms } from './texts/en/terms-of-use';
import { createSpanishPrivacyNotice } from './texts/es/privacy-notice';
import { createSpanishTerms } from './texts/es/terms-of-use';

const DOCUMENT_FACTORIES = {
  es: { createTermsOfUse: createSpanishTerms, createPrivacyNotice: createSpanishPrivacyNotice },
  ca: { createTermsOfUse: createCatalanTerms, createPrivacyNotice: createCatalanPrivacyNotice },
  en: { createTermsOfUse: createEnglishTerms, createPrivacyNotice: createEnglishPrivacyNotice },
};

@Injectable()
export class TermsService {
  constructor(private readonly settings: SettingsService) {}

  async getTerms(language: Language): Promise<Terms> {
    const facts = formatLegalFacts(await this.settings.getSettings(), language);
    const { createTermsOfUse, createPrivacyNotice } = DOCUMENT_FACTORIES[language];
    return {
      version: TERMS_VERSION,
      language,
      termsOfUse: createTermsOfUse(facts),
      privacyNotice: createPrivacyNotice(facts),
    };
  }
}
