import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's height, which is 0 until measured, and the `onLayout` handler that measures it. */
export function useMeasuredHeight(): [height: number, measureHeight: (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  return [height, (event) => setHeight(Math.ceil(event.nativeEvent.layout.height))];
}
