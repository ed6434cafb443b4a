import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Floor } from './Floor';
import { StandingMotorbike } from './StandingMotorbike';

/** The motorbike in a marked bay, beside a charger whose cable starts at (317, 172). */
export function ChargingBay({ isCharging }: { isCharging?: boolean }): ReactNode {
  return (
    <>
      <Floor />
      <Path
        d="M34 252 L16 282 H272 L262 252"
        fill="none"
        stroke={PALETTE.white}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <G transform="translate(294 108)">
        <Rect x={17} y={70} width={12} height={84} fill={PALETTE.darkGrey} />
        <Rect x={6} y={148} width={34} height={7} rx={3} fill={PALETTE.darkGrey} />
        <Rect width={46} height={84} rx={14} fill={PALETTE.white} />
        <Rect x={7} y={8} width={32} height={38} rx={9} fill={PALETTE.deepTeal} />
        <Path
          d="M26 15 L16 29 H22 L20 39 L30 25 H24Z"
          fill={isCharging ? PALETTE.lightTeal : PALETTE.yellow}
        />
        <Circle cx={23} cy={64} r={7} fill={PALETTE.darkGrey} />
      </G>
      <StandingMotorbike transform="translate(6 96) scale(0.57)" />
    </>
  );
}
