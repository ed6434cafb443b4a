import { languageSchema, type Language } from '@garbi/shared';

/** Returns the first supported language of `languageTags`, or English. */
export function selectDeviceLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const language = languageSchema.safeParse(languageTag.split('-')[0]);
    if (language.success) return language.data;
  }
  return 'en';
}
