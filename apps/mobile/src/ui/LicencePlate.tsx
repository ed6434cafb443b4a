import { lightColors } from '@garbi/shared';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Row } from './Row';
import { Text } from './Text';

interface LicencePlateProps {
  plate: string;
  size?: 'small' | 'large';
}

/** Depicts the real plate, so its colours are the same in both themes. */
export function LicencePlate({ plate, size = 'small' }: LicencePlateProps): ReactNode {
  const isLarge = size === 'large';
  return (
    <Row
      alignSelf="flex-start"
      alignItems="stretch"
      overflow="hidden"
      borderWidth={1}
      borderRadius={isLarge ? 7 : 5}
      borderColor={lightColors.text}
      backgroundColor={lightColors.background}
    >
      <View
        aria-hidden
        width={isLarge ? 18 : 13}
        alignItems="center"
        justifyContent="flex-end"
        backgroundColor="$location"
      >
        <Text
          variant="label"
          fontSize={isLarge ? 10 : 8}
          lineHeight={isLarge ? 18 : 12}
          color={lightColors.background}
          allowFontScaling={false}
        >
          E
        </Text>
      </View>
      <Text
        variant={isLarge ? 'heading' : 'bodyStrong'}
        fontFamily="$bold"
        letterSpacing={isLarge ? 0.8 : 0.3}
        color={lightColors.text}
        paddingHorizontal={isLarge ? 10 : 6}
        paddingVertical={isLarge ? 4 : 0}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {plate}
      </Text>
    </Row>
  );
}
