import { lightColors, type ColorName } from '@garbi/shared';
import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export type MarkerVariant = 'available' | 'unavailable' | 'selected' | 'cluster';

const VARIANT_COLORS: Record<MarkerVariant, { container: ColorName; content: ColorName }> = {
  available: { container: 'primary', content: 'onPrimary' },
  unavailable: { container: 'border', content: 'textSecondary' },
  selected: { container: 'tertiary', content: 'onTertiary' },
  cluster: { container: 'inverseSurface', content: 'inverseText' },
};

const MAX_MARKER_WIDTH_POINTS = 200;
const OUTLINE_COLOR = lightColors.background;
const OUTLINE_WIDTH = 2;
const MARKER_SHADOW = '0px 2px 4px rgba(6, 52, 47, 0.24)';

interface CarParkMarkerProps {
  icon: LucideIcon;
  text?: string;
  variant: MarkerVariant;
}

/** A pill whose tip points at a position. A cluster stands for several positions, so it has no tip. */
export function CarParkMarker({ icon, text, variant }: CarParkMarkerProps): ReactNode {
  const { container, content } = VARIANT_COLORS[variant];
  const isCluster = variant === 'cluster';
  return (
    <View alignItems="center" minHeight="$touchTarget" paddingHorizontal={2} paddingVertical={2}>
      <Row
        gap="$xs"
        minHeight={isCluster ? 40 : 35}
        maxWidth={MAX_MARKER_WIDTH_POINTS}
        paddingHorizontal="$sm"
        borderRadius="$full"
        borderWidth={OUTLINE_WIDTH}
        borderColor={OUTLINE_COLOR}
        backgroundColor={`$${container}`}
        boxShadow={MARKER_SHADOW}
      >
        <Icon icon={icon} color={content} size={17} />
        {text ? (
          <Text
            variant="bodyStrong"
            fontFamily="$bold"
            color={`$${content}`}
            flexShrink={1}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {text}
          </Text>
        ) : null}
      </Row>
      {!isCluster && (
        <View
          width={11}
          height={11}
          marginTop={-7}
          rotate="45deg"
          borderRightWidth={OUTLINE_WIDTH}
          borderBottomWidth={OUTLINE_WIDTH}
          borderBottomRightRadius={3}
          borderColor={OUTLINE_COLOR}
          backgroundColor={`$${container}`}
        />
      )}
    </View>
  );
}
