import { View } from '@tamagui/core';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** The proportions of an ID-1 card. */
const LICENCE_ASPECT_RATIO = 85.6 / 54;

export function LicencePhoto({ uri, label }: { uri: string | null; label: string }): ReactNode {
  return (
    <View
      width="100%"
      aspectRatio={LICENCE_ASPECT_RATIO}
      borderRadius="$card"
      overflow="hidden"
      backgroundColor="$surface"
    >
      {/* The image cache would keep a copy of the licence after the photo is deleted. */}
      <Image
        source={uri}
        accessibilityLabel={label}
        cachePolicy="none"
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
