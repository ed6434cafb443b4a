import { styled, View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { HeaderPanel } from './HeaderPanel';
import { Icon } from './Icon';
import { TONE_COLORS, type Tone } from './theme/tones';
import { useIsCompact } from './theme/use-is-compact';

const Stripe = styled(View, { width: 42, height: 6, borderRadius: '$full', backgroundColor: '$background' });

interface IconPanelProps {
  icon: LucideIcon;
  tone?: Tone;
  height?: number;
}

/** A header panel that shows one icon. */
export function IconPanel({ icon, tone = 'primary', height = 220 }: IconPanelProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <HeaderPanel tone={tone} height={height} circleSize={144}>
      <View position="absolute" left="8%" bottom="15%" gap={10} opacity={isCompact ? 0 : 1}>
        <Stripe marginLeft={14} />
        <Stripe />
        <Stripe marginLeft={20} />
      </View>
      <View flex={1} alignItems="center" justifyContent="center">
        <View padding={isCompact ? 8 : 14} borderRadius="$full" borderWidth={1.5} borderColor="$background">
          <View padding={isCompact ? 22 : 32} borderRadius="$full" backgroundColor="$background">
            <Icon
              icon={icon}
              color={TONE_COLORS[tone].content}
              size={isCompact ? 32 : 40}
              strokeWidth={1.75}
            />
          </View>
        </View>
      </View>
    </HeaderPanel>
  );
}
