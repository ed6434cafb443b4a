import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { PALETTE } from './palette';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill={PALETTE.deepTeal} />
      <Path
        d="M67 20 L43 52 H57 L52 76 L77 42 H62Z"
        fill={PALETTE.yellow}
        stroke={PALETTE.yellow}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Path
        d="M28 34 H43 M19 48 H33 M28 62 H44"
        stroke={PALETTE.lightTeal}
        strokeWidth={6}
        strokeLinecap="round"
      />
    </Svg>
  );
}
