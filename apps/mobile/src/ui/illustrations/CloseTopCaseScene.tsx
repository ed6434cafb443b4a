import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { PALETTE } from './palette';
import { Arrow } from './parts/Arrow';
import { TopCaseLock } from './parts/TopCaseLock';
import { ScenePanel, type SceneProps } from './ScenePanel';

export function CloseTopCaseScene({ height }: SceneProps): ReactNode {
  return (
    <ScenePanel height={height} viewBox="0 24 358 276">
      <TopCaseLock keyDegrees={0} />
      <Path
        d="M230 103 A70 70 0 0 0 180 85 M191 75 L179 85 L190 96"
        fill="none"
        stroke={PALETTE.white}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Arrow tipX={32} tipY={108} direction="down" />
      <Arrow tipX={326} tipY={108} direction="down" />
    </ScenePanel>
  );
}
