import { calculateTripCost, calculateVatCents, VAT_PERCENT, type Trip } from '@garbi/shared';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { AmountRow } from '../../ui/AmountRow';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { Text } from '../../ui/Text';
import { useIsNarrow } from '../../ui/theme/use-is-narrow';

export function CostBreakdown({ trip }: { trip: Trip }): ReactNode {
  const { t, formatCents } = useI18n();
  const separator = useIsNarrow() ? '\n' : ' · ';
  const { ridingCents, insuranceCents } = calculateTripCost(trip.minutes, trip);
  const vatCents = calculateVatCents(trip.totalCents);

  function formatCostLine(item: string, centsPerMinute: number): string {
    const calculation = t('history.summary.calculation', {
      minutes: trip.minutes,
      rate: formatCents(centsPerMinute),
    });
    return `${item}${separator}${calculation}`;
  }

  return (
    <Card gap="$sm" paddingHorizontal="$lg" paddingVertical={14}>
      <AmountRow
        label={formatCostLine(t('insurance.riding'), trip.perMinuteCents)}
        amount={formatCents(ridingCents)}
      />
      {trip.insurance === 'full' ? (
        <AmountRow
          label={formatCostLine(t('common.insurance.full'), trip.insuranceCentsPerMinute)}
          amount={formatCents(insuranceCents)}
        />
      ) : (
        <AmountRow label={t('history.summary.thirdPartyCover')} amount={t('insurance.included')} />
      )}
      <Divider />
      <View>
        <AmountRow isTotal label={t('history.summary.total')} amount={formatCents(trip.totalCents)} />
        {vatCents > 0 && (
          <Text variant="caption" color="$textSecondary">
            {t('history.summary.vat', { amount: formatCents(vatCents), percent: VAT_PERCENT })}
          </Text>
        )}
      </View>
    </Card>
  );
}
