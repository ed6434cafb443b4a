import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { PALETTE } from './palette';
import { TopCaseLock } from './parts/TopCaseLock';
import { ScenePanel, type SceneProps } from './ScenePanel';

export function OpenTopCaseScene({ height }: SceneProps): ReactNode {
  return (
    <ScenePanel height={height} viewBox="0 24 358 276">
      <TopCaseLock keyDegrees={45} />
      <Path
        d="M180 82 A68 68 0 0 1 227 100 M225 85 L228 101 L212 99"
        fill="none"
        stroke={PALETTE.white}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </ScenePanel>
  );
}
