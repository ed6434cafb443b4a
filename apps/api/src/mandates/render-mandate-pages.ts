import { formatCents, type Language } from '@garbi/shared';
import type { Creditor } from '../config/app-config';
import { loadTemplate } from '../pages/load-template';
import { renderPage } from '../pages/render-page';
import type { BankAccountErrors, BankAccountForm } from './bank-account';
import { buildNonEeaSection } from './build-non-eea-section';
import { MANDATE_PAGE_TEXTS } from './mandate-page-texts';
import { getMandateWording } from './mandate-wording';

interface MandateForm {
  language: Language;
  creditor: Creditor;
  creditorAddress: string;
  reference: string;
  outstandingCents: number;
  values: BankAccountForm;
  errors: BankAccountErrors;
}

const renderFormContent = loadTemplate<object>('mandate-form');
const renderNoticeContent = loadTemplate<{ lead: string; isSigned: boolean }>('mandate-notice');

export function renderMandateForm({ language, outstandingCents, errors, ...form }: MandateForm): string {
  const texts = MANDATE_PAGE_TEXTS[language];
  const contentHtml = renderFormContent({
    ...form,
    texts,
    wording: getMandateWording(language, form.creditor.name),
    outstandingNotice:
      outstandingCents > 0 && texts.describeOutstandingAmount(formatCents(outstandingCents, language)),
    accountHolderError: errors.accountHolder && texts.errors[errors.accountHolder],
    ibanError: errors.iban && texts.errors[errors.iban],
    nonEea: errors.nonEeaFields && buildNonEeaSection(language, form.values, errors.nonEeaFields),
  });
  return renderPage({ language, title: texts.title, contentHtml });
}

export function renderMandateNotice(language: Language, notice: 'signed' | 'expired'): string {
  const { title, lead } = MANDATE_PAGE_TEXTS[language][notice];
  return renderPage({
    language,
    title,
    contentHtml: renderNoticeContent({ lead, isSigned: notice === 'signed' }),
  });
}
