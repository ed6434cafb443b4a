import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { SelectionIndicator } from './SelectionIndicator';
import { Text } from './Text';

interface StepMarkerProps {
  stepNumber: number;
  state?: 'upcoming' | 'current' | 'done';
}

export function StepMarker({ stepNumber, state = 'upcoming' }: StepMarkerProps): ReactNode {
  if (state === 'done') return <SelectionIndicator isSelected />;

  const isCurrent = state === 'current';
  return (
    <View
      minWidth={28}
      minHeight={28}
      alignItems="center"
      justifyContent="center"
      borderRadius="$full"
      borderWidth={1.5}
      borderColor={isCurrent ? '$tertiary' : '$border'}
      backgroundColor={isCurrent ? '$tertiary' : 'transparent'}
    >
      <Text variant="captionStrong" color={isCurrent ? '$onTertiary' : '$text'}>
        {stepNumber}
      </Text>
    </View>
  );
}
