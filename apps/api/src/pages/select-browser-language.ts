import { LANGUAGES, type Language } from '@garbi/shared';

/** Returns the first supported language of an `Accept-Language` header, which browsers order by preference. */
export function selectBrowserLanguage(acceptLanguage = ''): Language {
  for (const range of acceptLanguage.toLowerCase().split(',')) {
    const [primarySubtag] = range.trim().split(/[-;]/);
    const language = LANGUAGES.find((candidate) => candidate === primarySubtag);
    if (language) return language;
  }
  return 'en';
}
