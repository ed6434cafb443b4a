import type { Language } from '@garbi/shared';
import { I18n } from 'i18n-js';
import { ca } from './ca';
import { en } from './en';
import { es } from './es';

type Translation = string | { one: string; other: string };

/** The dotted path of each translation in `Catalogue`. */
type KeyPaths<Catalogue> = {
  [Key in keyof Catalogue & string]: Catalogue[Key] extends Translation
    ? Key
    : `${Key}.${KeyPaths<Catalogue[Key]>}`;
}[keyof Catalogue & string];

export type TranslationKey = KeyPaths<typeof en>;

/** `values` fill the `%{name}` placeholders. `values.count` also selects the plural form. */
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

const i18n = new I18n({ es, ca, en });

export function createTranslate(language: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, locale: language });
}
