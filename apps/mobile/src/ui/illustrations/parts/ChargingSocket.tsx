import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';
import { PALETTE } from '../palette';

/** Marks the socket of the motorbike in `ChargingBay`. */
export function ChargingSocket(): ReactNode {
  return <Circle cx={150} cy={212} r={10.5} fill={PALETTE.black} stroke={PALETTE.white} strokeWidth={5} />;
}
