import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { PALETTE } from './palette';
import { Handlebar } from './parts/Handlebar';
import { ScenePanel, type SceneProps } from './ScenePanel';

export function PowerScene({ height }: SceneProps): ReactNode {
  return (
    <ScenePanel height={height}>
      <Handlebar />
      <Circle cx={179} cy={238} r={44} fill="none" stroke={PALETTE.yellow} strokeWidth={2} opacity={0.4} />
      <Circle cx={179} cy={238} r={35} fill="none" stroke={PALETTE.yellow} strokeWidth={3} opacity={0.7} />
      <Circle cx={179} cy={238} r={26} fill={PALETTE.yellow} />
      <Path
        d="M171 230 A12 12 0 1 0 187 230 M179 224 V238"
        fill="none"
        stroke={PALETTE.black}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </ScenePanel>
  );
}
