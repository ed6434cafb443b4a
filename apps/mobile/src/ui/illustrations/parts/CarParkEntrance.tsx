import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { PALETTE } from '../palette';
import { Floor } from './Floor';
import { StandingMotorbike } from './StandingMotorbike';

/** The motorbike in front of the ticket machine and the barrier. */
export function CarParkEntrance({ isBarrierOpen }: { isBarrierOpen?: boolean }): ReactNode {
  return (
    <>
      <Floor />
      <G transform="translate(22 104) scale(0.76)">
        <Rect width={50} height={50} rx={13} fill={PALETTE.blue} />
        <Path
          d="M17 38 V12 H27 A8 8 0 0 1 27 28 H17"
          fill="none"
          stroke={PALETTE.white}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
      <G transform="translate(208 150)">
        <Rect width={38} height={102} rx={10} fill={PALETTE.yellow} />
        <Rect x={6} y={10} width={26} height={22} rx={5} fill={PALETTE.deepTeal} />
        <Rect x={9} y={44} width={20} height={5} rx={2} fill={PALETTE.deepTeal} />
      </G>
      <G transform="translate(270 212)">
        <G transform={`rotate(${isBarrierOpen ? -68 : 0})`}>
          <Rect
            y={-6}
            width={116}
            height={12}
            rx={6}
            fill={PALETTE.white}
            stroke={PALETTE.orange}
            strokeWidth={1.5}
          />
          <Path d="M24 0 H106" stroke={PALETTE.orange} strokeWidth={12} strokeDasharray="16 16" />
        </G>
        <Rect x={-15} y={-16} width={30} height={68} rx={9} fill={PALETTE.deepTeal} />
        <Circle r={6} fill={isBarrierOpen ? PALETTE.lightTeal : PALETTE.orange} />
      </G>
      <StandingMotorbike transform={`translate(${isBarrierOpen ? 36 : 2} 146) scale(0.44)`} />
    </>
  );
}
