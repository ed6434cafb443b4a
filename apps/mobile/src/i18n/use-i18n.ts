import { formatCents, formatDate, formatDistance, type DateStyle, type Language } from '@garbi/shared';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/runtime-context';
import { selectDeviceLanguage } from './select-device-language';
import { createTranslate, type Translate } from './translate';

export interface I18n {
  language: Language;
  t: Translate;
  formatCents: (cents: number) => string;
  formatDate: (value: Date | string | number, style: DateStyle) => string;
  formatDistance: (distanceMeters: number) => string;
}

function createI18n(language: Language): I18n {
  return {
    language,
    t: createTranslate(language),
    formatCents: (cents) => formatCents(cents, language),
    formatDate: (value, style) => formatDate(value, style, language),
    formatDistance: (distanceMeters) => formatDistance(distanceMeters, language),
  };
}

/** Returns the translations and formats of the rider's language. */
export function useI18n(): I18n {
  const { preferences, services } = useRuntime();
  const chosenLanguage = useStore(preferences, ({ language }) => language);
  return useMemo(
    () => createI18n(chosenLanguage ?? selectDeviceLanguage(services.device.getLanguageTags())),
    [chosenLanguage, services],
  );
}
