import type { Language } from '@garbi/shared';
import { normalizeIban, type BankAccountForm } from './bank-account';
import { MANDATE_PAGE_TEXTS } from './mandate-page-texts';
import { COUNTRY_CODES, MAX_ADDRESS_LENGTHS } from './non-eea-details';

interface CountryOption {
  code: string;
  name: string;
  isSelected: boolean;
}

interface NonEeaSection {
  countries: CountryOption[];
  maxLengths: typeof MAX_ADDRESS_LENGTHS;
  /** The message of each invalid field. */
  errors: Record<string, string>;
}

function listCountryOptions(language: Language, selectedCode: string): CountryOption[] {
  const countryNames = new Intl.DisplayNames(language, { type: 'region' });
  return COUNTRY_CODES.map((code) => ({
    code,
    name: countryNames.of(code) ?? code,
    isSelected: code === selectedCode,
  })).sort((first, second) => first.name.localeCompare(second.name, language));
}

/** Returns the template values of the fields that the form adds for an account outside the EEA. */
export function buildNonEeaSection(
  language: Language,
  values: BankAccountForm,
  invalidFields: readonly string[],
): NonEeaSection {
  // A form that showed these fields always sends a country. Until then the rider has made no mistake.
  const wasShown = values.countryCode !== '';
  const messages = Object.entries(MANDATE_PAGE_TEXTS[language].nonEea.errors);
  return {
    countries: listCountryOptions(language, values.countryCode || normalizeIban(values.iban).slice(0, 2)),
    maxLengths: MAX_ADDRESS_LENGTHS,
    errors: Object.fromEntries(messages.filter(([field]) => wasShown && invalidFields.includes(field))),
  };
}
