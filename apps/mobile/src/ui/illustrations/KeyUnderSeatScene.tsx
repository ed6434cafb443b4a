import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { PALETTE } from './palette';
import { Arrow } from './parts/Arrow';
import { SeatCompartment } from './parts/SeatCompartment';
import { ScenePanel, type SceneProps } from './ScenePanel';

export function KeyUnderSeatScene({ height }: SceneProps): ReactNode {
  return (
    <ScenePanel height={height}>
      <SeatCompartment>
        <G transform="rotate(35)">
          <Path d="M-6 -6 H6 V6 L2 10 L6 14 L2 18 L6 22 V27 L0 34 L-6 28Z" fill={PALETTE.white} />
          <Rect
            x={-16}
            y={-32}
            width={32}
            height={29}
            rx={11}
            fill={PALETTE.yellow}
            stroke={PALETTE.black}
            strokeWidth={3}
          />
          <Circle cy={-22} r={4} fill={PALETTE.black} />
        </G>
      </SeatCompartment>
      <Arrow tipX={118} tipY={152} direction="down" />
    </ScenePanel>
  );
}
