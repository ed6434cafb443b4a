import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import { HeaderPanel } from '../HeaderPanel';
import { useSceneryColors } from './palette';

/** The horizontal extent for ground and backdrop shapes, so that they fill a panel of any proportions. */
export const FULL_BLEED = { x: -600, width: 1558 } as const;

/** The lower two thirds of a scene, for a low panel. */
export const WIDE_VIEW_BOX = '0 90 358 204';

export interface SceneProps {
  height: number;
}

interface ScenePanelProps extends SceneProps {
  /** The part of the 358 × 300 scene that must stay visible. */
  viewBox?: string;
  /** SVG elements. */
  children: ReactNode;
}

/** A header panel that shows an illustration, centred on its bottom edge. */
export function ScenePanel({ height, viewBox = '0 0 358 300', children }: ScenePanelProps): ReactNode {
  const { sky } = useSceneryColors();
  return (
    <HeaderPanel height={height}>
      <View aria-hidden flex={1} backgroundColor={sky}>
        <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMidYMax meet">
          {children}
        </Svg>
      </View>
    </HeaderPanel>
  );
}
