import type { ReactNode } from 'react';
import { Row } from './Row';
import { Text } from './Text';

interface AmountRowProps {
  label: string;
  amount: string;
  isTotal?: boolean;
}

export function AmountRow({ label, amount, isTotal }: AmountRowProps): ReactNode {
  const variant = isTotal ? 'button' : 'body';
  return (
    <Row justifyContent="space-between" alignItems="flex-start" gap="$md">
      <Text variant={variant} color={isTotal ? '$text' : '$textSecondary'} flexShrink={1}>
        {label}
      </Text>
      <Text variant={variant}>{amount}</Text>
    </Row>
  );
}
