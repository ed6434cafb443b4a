import type { PropsWithChildren, ReactNode } from 'react';
import { Circle, G } from 'react-native-svg';
import { useSceneryColors } from '../palette';
import { Floor } from './Floor';
import { StandingMotorbike } from './StandingMotorbike';

/** The motorbike with its seat open. `children`, drawn around the origin, appear in a circle above it. */
export function SeatCompartment({ children }: PropsWithChildren): ReactNode {
  const { ground } = useSceneryColors();
  return (
    <>
      <Floor />
      <StandingMotorbike transform="translate(22 70) scale(0.68)" isSeatOpen />
      <G transform="translate(118 60)">
        <Circle r={44} fill={ground} />
        {children}
      </G>
    </>
  );
}
