import { View } from '@tamagui/core';
import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';

/** The proportions of an ID-1 card. */
const PLACEHOLDER_ASPECT_RATIO = 85.6 / 54;
/** The proportions of a photo from a phone that is held upright. */
const MIN_ASPECT_RATIO = 3 / 4;

/** Takes the proportions of its photo. The icon shows through while there is none. */
export function LicencePhoto({ uri, label }: { uri: string | null; label: string }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState(PLACEHOLDER_ASPECT_RATIO);
  return (
    <View
      width="100%"
      aspectRatio={Math.max(aspectRatio, MIN_ASPECT_RATIO)}
      alignItems="center"
      justifyContent="center"
      borderRadius="$card"
      overflow="hidden"
      backgroundColor="$surface"
    >
      <Icon icon={ImageIcon} color="textSecondary" size={28} />
      {/* The image cache would keep a copy of the licence after the photo is deleted. */}
      <Image
        source={uri}
        accessibilityLabel={label}
        cachePolicy="none"
        contentFit="contain"
        style={StyleSheet.absoluteFill}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      />
    </View>
  );
}
