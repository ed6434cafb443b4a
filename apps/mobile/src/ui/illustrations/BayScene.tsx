import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { PALETTE } from './palette';
import { Arrow } from './parts/Arrow';
import { ChargingBay } from './parts/ChargingBay';
import { ScenePanel, WIDE_VIEW_BOX, type SceneProps } from './ScenePanel';

export function BayScene({ height }: SceneProps): ReactNode {
  return (
    <ScenePanel height={height} viewBox={WIDE_VIEW_BOX}>
      <ChargingBay />
      <Path
        d="M317 172 C319 246 285 246 286 176"
        fill="none"
        stroke={PALETTE.yellow}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Rect x={278} y={154} width={16} height={26} rx={6} fill={PALETTE.black} />
      <Arrow tipX={112} tipY={150} direction="down" />
    </ScenePanel>
  );
}
