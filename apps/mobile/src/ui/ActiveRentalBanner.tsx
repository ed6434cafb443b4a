import { FLOATING_SHADOW } from '@garbi/shared';
import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsCompact } from './theme/use-is-compact';
import { Touchable } from './Touchable';

interface ActiveRentalBannerProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  /** Without it, the banner ends in a chevron. */
  timerText?: string;
  onPress: () => void;
}

export function ActiveRentalBanner({
  icon,
  title,
  subtitle,
  timerText,
  onPress,
}: ActiveRentalBannerProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Touchable
      // `timerText` is left out, because a screen reader would repeat the label every second.
      label={`${title}, ${subtitle}`}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      gap="$md"
      padding="$md"
      borderRadius={20}
      backgroundColor="$inverseSurface"
      boxShadow={FLOATING_SHADOW}
    >
      {!isCompact && (
        <View padding="$md" borderRadius="$full" backgroundColor="$secondary">
          <Icon icon={icon} color="inverseSurface" />
        </View>
      )}
      <View flex={1} paddingLeft={isCompact ? '$xs' : 0}>
        <Text variant="bodyStrong" color="$inverseText">
          {title}
        </Text>
        <Text variant="caption" color="$inverseTextSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      {timerText ? (
        <View paddingHorizontal="$md" paddingVertical={6} borderRadius="$full" backgroundColor="$tertiary">
          <Text variant="bodyStrong" fontFamily="$bold" color="$onTertiary" isTabular>
            {timerText}
          </Text>
        </View>
      ) : (
        <Icon icon={ChevronRight} color="inverseTextSecondary" />
      )}
    </Touchable>
  );
}
