import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { PALETTE } from './palette';
import { Arrow } from './parts/Arrow';
import { Handlebar } from './parts/Handlebar';
import { ScenePanel, type SceneProps } from './ScenePanel';

export function StartScene({ height }: SceneProps): ReactNode {
  return (
    <ScenePanel height={height}>
      <Handlebar isDisplayOn />
      <Path
        d="M163 124 L175 135 L196 112"
        fill="none"
        stroke={PALETTE.teal}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Arrow tipX={44} tipY={131} direction="down" />
      <Arrow tipX={314} tipY={131} direction="down" />
      <Circle cx={266} cy={200} r={30} fill="none" stroke={PALETTE.yellow} strokeWidth={3} opacity={0.7} />
      <Circle cx={266} cy={200} r={21} fill={PALETTE.yellow} />
      <Path d="M270 187 L257 203 H265 L262 214 L276 197 H267Z" fill={PALETTE.black} />
    </ScenePanel>
  );
}
