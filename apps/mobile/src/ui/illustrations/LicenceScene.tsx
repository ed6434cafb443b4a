import type { LicenceSide } from '@garbi/shared';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { HeaderPanel } from '../HeaderPanel';
import { PALETTE } from './palette';

const LICENCE_COLORS = { card: '#FBDDE3', print: '#D9A3AE', flag: '#2563C9' } as const;
const CATEGORY_ROW_OFFSETS = [0, 24, 48, 72];

function LicenceFront(): ReactNode {
  return (
    <>
      <Rect x={88} y={68} width={32} height={22} rx={4} fill={LICENCE_COLORS.flag} />
      <Circle
        cx={104}
        cy={79}
        r={6.5}
        fill="none"
        stroke={PALETTE.yellow}
        strokeWidth={2}
        strokeDasharray="1.5 1.9"
      />
      <Rect x={130} y={74} width={110} height={9} rx={4} fill={LICENCE_COLORS.flag} opacity={0.6} />
      <Rect x={88} y={100} width={56} height={72} rx={8} fill={PALETTE.white} />
      <Circle cx={116} cy={127} r={13} fill={LICENCE_COLORS.print} />
      <Path d="M94 172 C94 140 138 140 138 172Z" fill={LICENCE_COLORS.print} />
      <Path
        d="M160 108 H254 M160 126 H228 M160 144 H262 M160 162 H204"
        stroke={LICENCE_COLORS.print}
        strokeWidth={8}
        strokeLinecap="round"
      />
    </>
  );
}

function LicenceBack(): ReactNode {
  return (
    <>
      <Rect x={88} y={68} width={32} height={32} rx={6} fill={LICENCE_COLORS.print} />
      <Path
        d="M91 140 H117 M91 154 H109 M91 168 H114"
        stroke={LICENCE_COLORS.print}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Rect x={130} y={68} width={140} height={106} rx={8} fill={PALETTE.white} />
      <Path
        d="M130 97 H270 M130 121 H270 M130 145 H270 M166 68 V174"
        stroke={LICENCE_COLORS.card}
        strokeWidth={2}
      />
      {CATEGORY_ROW_OFFSETS.map((offset) => (
        <G key={offset} transform={`translate(0 ${offset})`} strokeWidth={7} strokeLinecap="round">
          <Path d="M142 85 H154" stroke={LICENCE_COLORS.flag} opacity={0.6} />
          <Path d="M179 85 H208 M226 85 H256" stroke={LICENCE_COLORS.print} />
        </G>
      ))}
    </>
  );
}

export function LicenceScene({ side }: { side: LicenceSide }): ReactNode {
  return (
    <HeaderPanel height={232} circleSize={144}>
      <View aria-hidden flex={1}>
        <Svg width="100%" height="100%" viewBox="0 4 358 232">
          <G transform={`rotate(${side === 'front' ? -5 : 4} 179 120)`}>
            <Rect x={76} y={56} width={206} height={130} rx={14} fill={LICENCE_COLORS.card} />
            {side === 'front' ? <LicenceFront /> : <LicenceBack />}
          </G>
          <Path
            d="M56 66 V48 Q56 36 68 36 H86 M272 36 H290 Q302 36 302 48 V66 M302 174 V192 Q302 204 290 204 H272 M86 204 H68 Q56 204 56 192 V174"
            fill="none"
            stroke={PALETTE.darkTeal}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </HeaderPanel>
  );
}
