import { LANGUAGES, type Language } from '@garbi/shared';

type LocalizedText = { text: string; language: Language }[];

/** GBFS requires each text in every language of the system. A string, such as a name, is the same in all. */
export function localizeText(texts: string | Record<Language, string>): LocalizedText {
  return LANGUAGES.map((language) => ({
    text: typeof texts === 'string' ? texts : texts[language],
    language,
  }));
}
