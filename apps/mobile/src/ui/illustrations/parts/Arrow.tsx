import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { PALETTE } from '../palette';

const ROTATION_DEGREES = { up: 0, right: 90, down: 180 } as const;

interface ArrowProps {
  tipX: number;
  tipY: number;
  direction: keyof typeof ROTATION_DEGREES;
}

export function Arrow({ tipX, tipY, direction }: ArrowProps): ReactNode {
  return (
    <Path
      d="M0 36 V1 M-10 11 L0 0 L10 11"
      transform={`translate(${tipX} ${tipY}) rotate(${ROTATION_DEGREES[direction]})`}
      fill="none"
      stroke={PALETTE.orange}
      strokeWidth={5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
