import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { TONE_COLORS, type Tone } from './theme/tones';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'neutral', size = 36 }: IconCircleProps): ReactNode {
  const { container, content } = TONE_COLORS[tone];
  return (
    <View
      width={size}
      height={size}
      borderRadius="$full"
      backgroundColor={`$${container}`}
      alignItems="center"
      justifyContent="center"
    >
      <Icon icon={icon} color={content} size={size / 2} />
    </View>
  );
}
