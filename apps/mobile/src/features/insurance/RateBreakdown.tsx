import { calculateTripCost, type Insurance, type TripRates } from '@garbi/shared';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { AmountRow } from '../../ui/AmountRow';

interface RateBreakdownProps {
  insurance: Insurance;
  rates: TripRates;
}

export function RateBreakdown({ insurance, rates }: RateBreakdownProps): ReactNode {
  const { t, formatCents } = useI18n();
  const { ridingCents, insuranceCents, totalCents } = calculateTripCost(1, rates);

  function formatRate(cents: number): string {
    return t('insurance.perMinute', { price: formatCents(cents) });
  }

  return (
    <View gap="$sm" paddingHorizontal="$xs">
      <AmountRow label={t('insurance.riding')} amount={formatRate(ridingCents)} />
      <AmountRow
        label={t(`common.insurance.${insurance}`)}
        amount={insuranceCents === 0 ? t('insurance.included') : formatRate(insuranceCents)}
      />
      <AmountRow label={t('insurance.total')} amount={formatRate(totalCents)} isTotal />
    </View>
  );
}
