import type { ReactNode } from 'react';
import { useI18n } from '../../../i18n/use-i18n';
import { Guide } from './Guide';
import { CLOSING_STEPS } from './guide-steps';

export function ClosingGuideScreen(): ReactNode {
  const { t } = useI18n();
  return <Guide steps={CLOSING_STEPS} doneLabel={t('common.done')} />;
}
