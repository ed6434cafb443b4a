import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';

/** The top case from behind, with the key turned clockwise by `keyDegrees`. */
export function TopCaseLock({ keyDegrees }: { keyDegrees: number }): ReactNode {
  return (
    <>
      <Rect x={116} y={236} width={126} height={14} rx={6} fill={PALETTE.darkGrey} />
      <Path d="M96 300 C100 264 126 248 179 248 C232 248 258 264 262 300Z" fill={PALETTE.teal} />
      <Rect x={140} y={270} width={78} height={12} rx={6} fill={PALETTE.orange} />
      <Path
        d="M56 112 H302 L294 204 C292 228 276 238 254 238 H104 C82 238 66 228 64 204Z"
        fill={PALETTE.deepTeal}
      />
      <Path d="M56 114 C55 66 84 46 126 46 H232 C274 46 303 66 302 114Z" fill={PALETTE.teal} />
      <Path
        d="M82 84 C90 68 106 63 128 63 H186"
        fill="none"
        stroke={PALETTE.lightTeal}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Rect x={133} y={104} width={92} height={112} rx={20} fill={PALETTE.darkGrey} />
      <Rect x={146} y={192} width={66} height={14} rx={7} fill={PALETTE.lightGrey} />
      <Circle cx={179} cy={150} r={27} fill={PALETTE.lightGrey} />
      <Path d="M179 126 V174" stroke={PALETTE.grey} strokeWidth={3} strokeDasharray="3 5" />
      <Rect
        x={171}
        y={118}
        width={16}
        height={64}
        rx={8}
        fill={PALETTE.yellow}
        stroke={PALETTE.black}
        strokeWidth={3}
        transform={`rotate(${keyDegrees} 179 150)`}
      />
    </>
  );
}
