import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { PALETTE } from './palette';
import { ChargingBay } from './parts/ChargingBay';
import { ChargingSocket } from './parts/ChargingSocket';
import { ScenePanel, WIDE_VIEW_BOX, type SceneProps } from './ScenePanel';

export function PlugInScene({ height }: SceneProps): ReactNode {
  return (
    <ScenePanel height={height} viewBox={WIDE_VIEW_BOX}>
      <ChargingBay isCharging />
      <Path
        d="M317 172 C322 250 290 274 230 274 C170 274 152 256 150 214"
        fill="none"
        stroke={PALETTE.yellow}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <ChargingSocket />
      <G transform="translate(86 112) scale(0.75)">
        <Rect width={72} height={38} rx={11} fill={PALETTE.white} />
        <Rect x={73} y={12} width={6} height={14} rx={3} fill={PALETTE.white} />
        <Rect x={5} y={5} width={44} height={28} rx={7} fill={PALETTE.teal} />
        <Path d="M31 9 L21 21 H27 L25 29 L35 17 H29Z" fill={PALETTE.white} />
      </G>
    </ScenePanel>
  );
}
