import type { ReactNode } from 'react';
import { useI18n } from '../../../i18n/use-i18n';
import { Guide } from './Guide';
import { STARTING_STEPS } from './guide-steps';

export function StartingGuideScreen(): ReactNode {
  const { t } = useI18n();
  return <Guide steps={STARTING_STEPS} doneLabel={t('trip.guide.done')} skipLabel={t('trip.guide.skip')} />;
}
