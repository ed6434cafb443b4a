import { spacing } from '@garbi/shared';
import { View } from '@tamagui/core';
import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useI18n } from '../i18n/use-i18n';

const PULSE_DURATION_MS = 800;

/** Pulsing blocks in the shape of the content that is loading. Reanimated skips the pulse under reduced motion. */
export function LoadingPlaceholder({ blockHeights }: { blockHeights: readonly number[] }): ReactNode {
  const { t } = useI18n();
  const opacity = useSharedValue(0.8);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.md }, pulseStyle]}
    >
      {blockHeights.map((height, index) => (
        <View key={index} height={height} borderRadius="$card" backgroundColor="$border" />
      ))}
    </Animated.View>
  );
}
