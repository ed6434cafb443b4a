import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { PALETTE } from './palette';
import { Arrow } from './parts/Arrow';
import { ChargingBay } from './parts/ChargingBay';
import { ChargingSocket } from './parts/ChargingSocket';
import { ScenePanel, type SceneProps } from './ScenePanel';

export function UnplugScene({ height }: SceneProps): ReactNode {
  return (
    <ScenePanel height={height} viewBox="0 44 358 256">
      <ChargingBay />
      <Path
        d="M317 172 C317 232 270 226 274 160 C277 104 250 64 196 64 C164 64 148 84 146 112"
        fill="none"
        stroke={PALETTE.yellow}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Rect x={135} y={106} width={22} height={30} rx={7} fill={PALETTE.black} />
      <Rect x={139} y={134} width={14} height={10} rx={2} fill={PALETTE.grey} />
      <ChargingSocket />
      <Arrow tipX={147} tipY={154} direction="up" />
    </ScenePanel>
  );
}
