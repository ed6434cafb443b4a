import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Row } from './Row';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './theme/tones';

export interface StatusBadgeProps {
  label: string;
  tone: Tone;
  hasDot?: boolean;
}

export function StatusBadge({ label, tone, hasDot }: StatusBadgeProps): ReactNode {
  const { container, content } = TONE_COLORS[tone];
  return (
    <Row
      gap={6}
      flexShrink={1}
      paddingHorizontal={10}
      paddingVertical="$xs"
      borderRadius="$field"
      backgroundColor={`$${container}`}
    >
      {hasDot && <View width={6} height={6} borderRadius="$full" backgroundColor={`$${content}`} />}
      <Text variant="label" color={`$${content}`} flexShrink={1} textAlign="center">
        {label}
      </Text>
    </Row>
  );
}
