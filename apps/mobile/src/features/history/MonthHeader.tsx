import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { Row } from '../../ui/Row';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import type { MonthSection } from './group-trips-by-month';

export function MonthHeader({ section }: { section: MonthSection }): ReactNode {
  const { t, formatCents, formatDate } = useI18n();
  return (
    <Row flexWrap="wrap" justifyContent="space-between" columnGap="$md" paddingTop="$lg" paddingBottom={10}>
      <SectionLabel>{formatDate(`${section.key}-01`, 'monthYear')}</SectionLabel>
      <Text variant="caption" color="$textSecondary">
        {t('history.monthTotal', { count: section.tripCount, total: formatCents(section.totalCents) })}
      </Text>
    </Row>
  );
}
