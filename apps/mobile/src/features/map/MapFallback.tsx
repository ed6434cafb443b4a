import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { MapInsets } from '../../services/map-view';
import { useSceneryColors } from '../../ui/illustrations/palette';
import { Cityscape } from '../../ui/illustrations/parts/Cityscape';
import { SceneCanvas } from '../../ui/illustrations/SceneCanvas';

const MIN_SCENE_HEIGHT = 100;

/** Replaces the map in a build that has no map access token. */
export function MapFallback({ insets }: { insets: MapInsets }): ReactNode {
  const { sky, ground } = useSceneryColors();
  const sceneHeight = useWindowDimensions().height - insets.top - insets.bottom;
  if (sceneHeight < MIN_SCENE_HEIGHT) return <View flex={1} backgroundColor={sky} />;
  return (
    <View flex={1} paddingTop={insets.top} backgroundColor={sky}>
      <SceneCanvas>
        <Cityscape />
      </SceneCanvas>
      <View height={insets.bottom} backgroundColor={ground} />
    </View>
  );
}
