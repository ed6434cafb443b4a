import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';

/** The controls, as the seated rider sees them. */
export function Handlebar({ isDisplayOn }: { isDisplayOn?: boolean }): ReactNode {
  return (
    <>
      <Path
        d="M104 130 C108 50 140 22 179 22 C218 22 250 50 254 130Z"
        fill={PALETTE.lightBlue}
        opacity={0.55}
      />
      <Path d="M60 300 C60 170 96 88 179 88 C262 88 298 170 298 300Z" fill={PALETTE.teal} />
      <Path d="M92 300 C92 200 116 140 179 140 C242 140 266 200 266 300Z" fill={PALETTE.deepTeal} />
      <Path
        d="M70 170 C120 160 140 176 179 176 C218 176 238 160 288 170"
        fill="none"
        stroke={PALETTE.darkGrey}
        strokeWidth={16}
      />
      <Path
        d="M92 152 C70 140 46 142 22 152 M266 152 C288 140 312 142 336 152"
        fill="none"
        stroke={PALETTE.grey}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path
        d="M24 180 L78 169 M334 180 L280 169"
        stroke={PALETTE.black}
        strokeWidth={22}
        strokeLinecap="round"
      />
      <Rect x={78} y={146} width={26} height={40} rx={9} fill={PALETTE.black} />
      <Rect x={254} y={146} width={26} height={40} rx={9} fill={PALETTE.black} />
      <Rect x={127} y={92} width={104} height={62} rx={14} fill={PALETTE.black} />
      <Rect
        x={134}
        y={99}
        width={90}
        height={48}
        rx={9}
        fill={isDisplayOn ? PALETTE.white : PALETTE.darkGrey}
      />
    </>
  );
}
