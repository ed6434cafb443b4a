import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { TONE_COLORS, type Tone } from './theme/tones';
import { useIsCompact } from './theme/use-is-compact';

const COMPACT_HEIGHT_RATIO = 0.58;

interface HeaderPanelProps {
  tone?: Tone;
  /** The height on a full-size screen; a compact screen reduces it. Without it, `children` set the height. */
  height?: number;
  /** The diameter of the circle in the top right corner. Without it, no circle is drawn. */
  circleSize?: number;
  children: ReactNode;
}

export function HeaderPanel({ tone = 'primary', height, circleSize, children }: HeaderPanelProps): ReactNode {
  const scale = useIsCompact() ? COMPACT_HEIGHT_RATIO : 1;
  const { container, content } = TONE_COLORS[tone];
  const diameter = (circleSize ?? 0) * scale;

  return (
    <View
      height={height && Math.round(height * scale)}
      borderRadius="$panel"
      overflow="hidden"
      backgroundColor={`$${container}`}
    >
      <View
        position="absolute"
        top={-diameter * 0.36}
        right={-diameter * 0.36}
        width={diameter}
        height={diameter}
        borderRadius="$full"
        backgroundColor={tone === 'primary' ? '$tertiary' : `$${content}`}
        opacity={tone === 'primary' ? 1 : 0.12}
      />
      {children}
    </View>
  );
}
