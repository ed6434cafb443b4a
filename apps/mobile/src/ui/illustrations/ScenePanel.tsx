import type { ReactNode } from 'react';
import { HeaderPanel } from '../HeaderPanel';
import { SceneCanvas, type SceneCanvasProps } from './SceneCanvas';

/** The horizontal extent for ground and backdrop shapes, so that they fill a panel of any proportions. */
export const FULL_BLEED = { x: -600, width: 1558 } as const;

/** The lower two thirds of a scene, for a low panel. */
export const WIDE_VIEW_BOX = '0 90 358 204';

export interface SceneProps {
  height: number;
}

export function ScenePanel({ height, ...canvasProps }: SceneProps & SceneCanvasProps): ReactNode {
  return (
    <HeaderPanel height={height}>
      <SceneCanvas {...canvasProps} />
    </HeaderPanel>
  );
}
