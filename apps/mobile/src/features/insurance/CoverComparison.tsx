import { calculateTripCost, getTripRates, type Insurance, type Prices } from '@garbi/shared';
import type { ReactNode } from 'react';
import { useServiceConfig } from '../../api/service-config';
import { useI18n } from '../../i18n/use-i18n';
import { GroupedList } from '../../ui/GroupedList';
import { QueryFallback } from '../../ui/QueryFallback';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { ComparisonRow } from './ComparisonRow';

const EXAMPLE_TRIP_MINUTES = 20;

export function CoverComparison({ prices }: { prices: Prices }): ReactNode {
  const { t, formatCents } = useI18n();
  const configQuery = useServiceConfig();
  if (!configQuery.data) return <QueryFallback query={configQuery} placeholderHeights={[300]} />;

  const excess = formatCents(configQuery.data.fullInsuranceExcessCents);

  function formatTripCost(minutes: number, insurance: Insurance): string {
    return formatCents(calculateTripCost(minutes, getTripRates(prices, insurance)).totalCents);
  }

  return (
    <>
      <GroupedList>
        <Row aria-hidden gap="$md" paddingHorizontal={14} paddingVertical="$md" backgroundColor="$surface">
          <Text variant="button" flex={1}>
            {t('common.insurance.third_party')}
          </Text>
          <Text variant="button" color="$primaryText" flex={1}>
            {t('common.insurance.full')}
          </Text>
        </Row>
        <ComparisonRow
          label={t('insurance.comparison.otherPeople')}
          getValue={() => t('insurance.comparison.covered')}
        />
        <ComparisonRow
          label={t('insurance.comparison.motorbike')}
          getValue={(insurance) => t(`insurance.comparison.motorbikeDamage.${insurance}`, { excess })}
        />
        <ComparisonRow
          label={t('insurance.comparison.perMinute')}
          getValue={(insurance) => formatTripCost(1, insurance)}
        />
        <ComparisonRow
          label={t('insurance.comparison.example', { minutes: EXAMPLE_TRIP_MINUTES })}
          getValue={(insurance) => formatTripCost(EXAMPLE_TRIP_MINUTES, insurance)}
        />
      </GroupedList>
      <Text variant="caption" color="$textSecondary">
        {t('insurance.comparison.excessNote')}
      </Text>
    </>
  );
}
