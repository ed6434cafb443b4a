import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { PALETTE } from './palette';
import { Arrow } from './parts/Arrow';
import { CarParkEntrance } from './parts/CarParkEntrance';
import { ScenePanel, WIDE_VIEW_BOX, type SceneProps } from './ScenePanel';

export function BarrierScene({ height }: SceneProps): ReactNode {
  return (
    <ScenePanel height={height} viewBox={WIDE_VIEW_BOX}>
      <CarParkEntrance isBarrierOpen />
      <Path
        d="M220 171 L225 176 L234 166"
        fill="none"
        stroke={PALETTE.lightTeal}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Arrow tipX={328} tipY={168} direction="up" />
    </ScenePanel>
  );
}
