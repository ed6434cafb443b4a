import { INSURANCES, type Insurance } from '@garbi/shared';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

interface ComparisonRowProps {
  label: string;
  getValue: (insurance: Insurance) => string;
}

export function ComparisonRow({ label, getValue }: ComparisonRowProps): ReactNode {
  const { t } = useI18n();
  return (
    <View gap={2} paddingHorizontal={14} paddingVertical={10}>
      <Text variant="caption" color="$textSecondary">
        {label}
      </Text>
      <Row alignItems="flex-start" gap="$md">
        {INSURANCES.map((insurance) => (
          <Text
            key={insurance}
            role="note"
            aria-label={`${t(`common.insurance.${insurance}`)}: ${getValue(insurance)}`}
            variant="bodyStrong"
            color={insurance === 'full' ? '$primaryText' : '$text'}
            flex={1}
          >
            {getValue(insurance)}
          </Text>
        ))}
      </Row>
    </View>
  );
}
