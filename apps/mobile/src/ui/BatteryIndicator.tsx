import { MIN_RESERVABLE_BATTERY_PCT } from '@garbi/shared';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Row } from './Row';
import { Text } from './Text';

interface BatteryIndicatorProps {
  batteryPct: number;
  /** Follows the percentage, as in "96% · about 96 km". Without it, only the gauge is drawn. */
  rangeText?: string;
}

export function BatteryIndicator({ batteryPct, rangeText }: BatteryIndicatorProps): ReactNode {
  const isLow = batteryPct < MIN_RESERVABLE_BATTERY_PCT;
  return (
    <Row gap={6}>
      <View width={26} height={12} padding={1} borderWidth={1} borderRadius={4} borderColor="$textSecondary">
        <View
          width={`${batteryPct}%`}
          height="100%"
          borderRadius={2}
          backgroundColor={isLow ? '$errorText' : '$secondary'}
        />
      </View>
      {rangeText ? (
        <Text variant="caption" color="$textSecondary" flexShrink={1}>
          <Text variant="captionStrong">{batteryPct}%</Text> · {rangeText}
        </Text>
      ) : null}
    </Row>
  );
}
