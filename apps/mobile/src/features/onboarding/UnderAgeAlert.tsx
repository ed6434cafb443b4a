import { getFirstEligibleDate, isUnderAge, MINIMUM_AGE } from '@garbi/shared';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { useServerTime } from '../../runtime/use-server-time';
import { InlineAlert } from '../../ui/InlineAlert';

export function UnderAgeAlert({ birthDate }: { birthDate: string }): ReactNode {
  const { t, formatDate } = useI18n();
  const isTooYoung = useServerTime((now) => isUnderAge(birthDate, now));
  if (!isTooYoung) return null;

  const date = formatDate(getFirstEligibleDate(birthDate), 'long');
  return (
    <InlineAlert
      tone="warning"
      icon={CalendarClock}
      message={t('onboarding.eligibility.underAge', { minimumAge: MINIMUM_AGE, date })}
    />
  );
}
