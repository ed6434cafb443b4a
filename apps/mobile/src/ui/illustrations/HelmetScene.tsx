import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { PALETTE } from './palette';
import { Arrow } from './parts/Arrow';
import { SeatCompartment } from './parts/SeatCompartment';
import { ScenePanel, type SceneProps } from './ScenePanel';

export function HelmetScene({ height }: SceneProps): ReactNode {
  return (
    <ScenePanel height={height}>
      <SeatCompartment>
        <G transform="translate(-1 1) scale(0.9)">
          <Path
            d="M-32 0 C-32 -20 -17 -32 1 -32 C19 -32 30 -20 32 -6 L35 18 C35 25 30 29 23 28 L-22 20 C-29 18 -32 10 -32 0Z"
            fill={PALETTE.white}
          />
          <Path
            d="M-31 -6 C-28 -22 -15 -32 1 -32 C9 -32 16 -30 21 -25 C2 -27 -18 -18 -31 6Z"
            fill={PALETTE.yellow}
          />
          <Path
            d="M2 -11 L30 -14 C33 -6 34 2 34 10 C20 10 8 6 0 0 C-4 -4 -3 -10 2 -11Z"
            fill={PALETTE.deepTeal}
          />
          <Path d="M14 -7 L25 -8" stroke={PALETTE.lightBlue} strokeWidth={3} strokeLinecap="round" />
          <Path d="M-24 19 L24 28" stroke={PALETTE.darkGrey} strokeWidth={4} strokeLinecap="round" />
        </G>
      </SeatCompartment>
      <Arrow tipX={118} tipY={116} direction="up" />
    </ScenePanel>
  );
}
