import { formatCents, LOCALES, type Language } from '@garbi/shared';
import type { SettingsRow } from '../database/schema';

/** The operator's settings as a legal text quotes them. A detail that the operator has not set is empty. */
export interface LegalFacts extends SettingsRow {
  minutePrice: string;
  fullCoverPrice: string;
  fullCoverExcess: string;
  licenceCategories: string;
}

export function formatLegalFacts(settings: SettingsRow, language: Language): LegalFacts {
  const listFormat = new Intl.ListFormat(LOCALES[language], { type: 'disjunction' });
  return {
    ...settings,
    minutePrice: formatCents(settings.perMinuteCents, language),
    fullCoverPrice: formatCents(settings.fullInsuranceCentsPerMinute, language),
    fullCoverExcess: formatCents(settings.fullInsuranceExcessCents, language),
    licenceCategories: listFormat.format(settings.acceptedLicenceCategories),
  };
}

/** Returns a "label: value" paragraph for each value that is not empty. */
export function listDetails(valuesByLabel: Record<string, string>): string[] {
  return Object.entries(valuesByLabel)
    .filter(([, value]) => value !== '')
    .map(([label, value]) => `${label}: ${value}`);
}
