import { memo, type ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { MotorbikeIllustration } from '../MotorbikeIllustration';
import { PALETTE, useSceneryColors } from '../palette';
import { FULL_BLEED } from '../ScenePanel';

function Skyline({ color }: { color: string }): ReactNode {
  return (
    <G fill={color}>
      <Path d="M27 250 C27 154 31 108 36 84 C41 108 45 154 45 250Z" />
      <Circle cx={36} cy={82} r={3.2} />
      <Path d="M46 250 C46 128 50.5 82 56 58 C61.5 82 66 128 66 250Z" />
      <Circle cx={56} cy={56} r={3.2} />
      <Path d="M67 250 C67 102 73 56 80 32 C87 56 93 102 93 250Z" />
      <Circle cx={80} cy={30} r={3.2} />
      <Path d="M94 250 C94 128 98.5 82 104 58 C109.5 82 114 128 114 250Z" />
      <Circle cx={104} cy={56} r={3.2} />
      <Path d="M115 250 C115 154 119 108 124 84 C129 108 133 154 133 250Z" />
      <Circle cx={124} cy={82} r={3.2} />
      <Rect {...FULL_BLEED} y={170} height={90} />
      <Rect x={146} y={128} width={40} height={60} rx={4} />
      <Rect x={192} y={146} width={46} height={60} rx={4} />
      <Path d="M292 200 V130 C292 96 304 80 314 80 C324 80 336 96 336 130 V200Z" />
    </G>
  );
}

export const Cityscape = memo(function Cityscape(): ReactNode {
  const { backdrop, ground } = useSceneryColors();
  return (
    <>
      <Circle cx={300} cy={66} r={42} fill={PALETTE.yellow} />
      <Skyline color={backdrop} />
      <Rect {...FULL_BLEED} y={250} height={50} fill={ground} />
      <Path d="M156 62 H200 M172 78 H228" stroke={PALETTE.white} strokeWidth={6} strokeLinecap="round" />
      <Ellipse cx={192} cy={273} rx={122} ry={5} fill={PALETTE.deepTeal} opacity={0.14} />
      <G transform="translate(34 84) scale(0.64)">
        <MotorbikeIllustration />
      </G>
    </>
  );
});
