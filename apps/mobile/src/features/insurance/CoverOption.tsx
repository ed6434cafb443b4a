import { getTripRates, type Insurance, type Prices } from '@garbi/shared';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { RadioCard } from '../../ui/RadioCard';
import { Row } from '../../ui/Row';
import { SelectionIndicator } from '../../ui/SelectionIndicator';
import { Text } from '../../ui/Text';

interface CoverOptionProps {
  insurance: Insurance;
  prices: Prices;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function CoverOption({ insurance, prices, ...radioProps }: CoverOptionProps): ReactNode {
  const { t, formatCents } = useI18n();
  const { insuranceCentsPerMinute } = getTripRates(prices, insurance);
  const isIncluded = insuranceCentsPerMinute === 0;
  const name = t(`common.insurance.${insurance}`);
  const summary = t(`insurance.summaries.${insurance}`);
  const price = isIncluded
    ? t('insurance.included')
    : `+${t('insurance.perMinute', { price: formatCents(insuranceCentsPerMinute) })}`;

  return (
    <RadioCard label={`${name}, ${price}. ${summary}`} alignItems="flex-start" {...radioProps}>
      <SelectionIndicator isSelected={radioProps.isSelected} />
      <View flex={1} gap="$xs">
        <Row justifyContent="space-between" flexWrap="wrap" columnGap="$sm">
          <Text variant="button">{name}</Text>
          <Text variant="bodyStrong" color={isIncluded ? '$textSecondary' : '$primaryText'}>
            {price}
          </Text>
        </Row>
        <Text variant="caption" color="$textSecondary">
          {summary}
        </Text>
      </View>
    </RadioCard>
  );
}
