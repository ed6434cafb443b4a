import type { ColorName } from '@garbi/shared';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';

interface ProgressBarProps {
  filledPct: number;
  color?: ColorName;
}

export function ProgressBar({ filledPct, color = 'secondary' }: ProgressBarProps): ReactNode {
  return (
    <View height={6} marginTop={2} borderRadius="$full" backgroundColor="$border">
      <View width={`${filledPct}%`} height="100%" borderRadius="$full" backgroundColor={`$${color}`} />
    </View>
  );
}
