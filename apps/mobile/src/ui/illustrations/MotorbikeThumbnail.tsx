import { memo, type ReactNode } from 'react';
import Svg from 'react-native-svg';
import { MotorbikeIllustration } from './MotorbikeIllustration';

const ASPECT_RATIO = 414 / 266;

export const MotorbikeThumbnail = memo(function MotorbikeThumbnail({ width }: { width: number }): ReactNode {
  return (
    <Svg width={width} height={width / ASPECT_RATIO} viewBox="18 33 414 266">
      <MotorbikeIllustration />
    </Svg>
  );
});
