import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import { useSceneryColors } from './palette';

export interface SceneCanvasProps {
  /** The part of the 358 × 300 scene that must stay visible. */
  viewBox?: string;
  /** SVG elements. */
  children: ReactNode;
}

/** Fills its parent with an illustration, centred on the bottom edge. */
export function SceneCanvas({ viewBox = '0 0 358 300', children }: SceneCanvasProps): ReactNode {
  const { sky } = useSceneryColors();
  return (
    <View aria-hidden flex={1} backgroundColor={sky}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMidYMax meet">
        {children}
      </Svg>
    </View>
  );
}
