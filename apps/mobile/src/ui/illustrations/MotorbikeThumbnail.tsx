import { memo, type ReactNode } from 'react';
import Svg, { G } from 'react-native-svg';
import { useIsDarkTheme } from '../theme/use-colors';
import { MotorbikeIllustration } from './MotorbikeIllustration';
import { PALETTE } from './palette';

const VIEW_BOX_WIDTH = 422;
const VIEW_BOX_HEIGHT = 274;
const OUTLINE_POINTS = 1.25;

export const MotorbikeThumbnail = memo(function MotorbikeThumbnail({ width }: { width: number }): ReactNode {
  const isDarkTheme = useIsDarkTheme();
  const scale = width / VIEW_BOX_WIDTH;
  return (
    <Svg
      width={width}
      height={VIEW_BOX_HEIGHT * scale}
      viewBox={`14 29 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
    >
      {/* A stroked copy underneath outlines the black tyres and seat against a dark panel. */}
      {isDarkTheme && (
        <G stroke={PALETTE.grey} strokeWidth={(2 * OUTLINE_POINTS) / scale} strokeLinejoin="round">
          <MotorbikeIllustration />
        </G>
      )}
      <MotorbikeIllustration />
    </Svg>
  );
});
