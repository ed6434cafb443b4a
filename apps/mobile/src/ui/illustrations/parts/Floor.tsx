import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { useSceneryColors } from '../palette';
import { FULL_BLEED } from '../ScenePanel';

export function Floor(): ReactNode {
  return <Rect {...FULL_BLEED} y={246} height={54} fill={useSceneryColors().backdrop} />;
}
