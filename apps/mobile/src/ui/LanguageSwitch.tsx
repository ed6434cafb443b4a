import { LANGUAGES, type Language } from '@garbi/shared';
import type { ReactNode } from 'react';
import { useI18n } from '../i18n/use-i18n';
import { useRuntime } from '../runtime/runtime-context';
import { SegmentedControl } from './SegmentedControl';

/** Each name is in its own language, so that a rider can find theirs from any other. */
const LANGUAGE_NAMES: Record<Language, string> = { es: 'Español', ca: 'Català', en: 'English' };

const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_NAMES[language],
  shortLabel: language.toUpperCase(),
}));

export function LanguageSwitch(): ReactNode {
  const { t, language: currentLanguage } = useI18n();
  const { preferences } = useRuntime();
  return (
    <SegmentedControl
      label={t('profile.language')}
      options={LANGUAGE_OPTIONS}
      selectedValue={currentLanguage}
      isInline
      onSelect={(language) => preferences.setState({ language })}
    />
  );
}
