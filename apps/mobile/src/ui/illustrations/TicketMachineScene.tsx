import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { PALETTE } from './palette';
import { Arrow } from './parts/Arrow';
import { CarParkEntrance } from './parts/CarParkEntrance';
import { ScenePanel, WIDE_VIEW_BOX, type SceneProps } from './ScenePanel';

export function TicketMachineScene({ height }: SceneProps): ReactNode {
  return (
    <ScenePanel height={height} viewBox={WIDE_VIEW_BOX}>
      <CarParkEntrance />
      <Path
        d="M218 139 A13 13 0 0 1 236 139 M210 130 A25 25 0 0 1 244 130"
        fill="none"
        stroke={PALETTE.teal}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Arrow tipX={196} tipY={160} direction="right" />
    </ScenePanel>
  );
}
