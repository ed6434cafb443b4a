import type { ReactNode } from 'react';
import { Ellipse, G } from 'react-native-svg';
import { MotorbikeIllustration } from '../MotorbikeIllustration';
import { PALETTE } from '../palette';

interface StandingMotorbikeProps {
  transform: string;
  isSeatOpen?: boolean;
}

/** The motorbike with its shadow on the floor. */
export function StandingMotorbike({ transform, isSeatOpen }: StandingMotorbikeProps): ReactNode {
  return (
    <G transform={transform}>
      <Ellipse cx={246} cy={296} rx={189} ry={9} fill={PALETTE.deepTeal} opacity={0.16} />
      <MotorbikeIllustration isSeatOpen={isSeatOpen} />
    </G>
  );
}
