import { spacing } from '@garbi/shared';
import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useMeasuredHeight } from './use-measured-height';

type MeasurementProps = Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;

/** Returns whether a scroll view hides more than a margin of its content, and the props that measure it. */
export function useScrollOverflow(): [hasOverflow: boolean, measurementProps: MeasurementProps] {
  const [viewportHeight, onLayout] = useMeasuredHeight();
  const [contentHeight, setContentHeight] = useState(0);
  return [
    contentHeight > viewportHeight + spacing.lg,
    { onLayout, onContentSizeChange: (_width, height) => setContentHeight(height) },
  ];
}
