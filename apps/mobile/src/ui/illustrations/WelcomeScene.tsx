import type { ReactNode } from 'react';
import { Cityscape } from './parts/Cityscape';
import { ScenePanel, type SceneProps } from './ScenePanel';

export function WelcomeScene({ height }: SceneProps): ReactNode {
  return (
    <ScenePanel height={height}>
      <Cityscape />
    </ScenePanel>
  );
}
