import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { View } from '@tamagui/core';
import { useEffect, useMemo, type ReactNode } from 'react';
import { View as NativeView } from 'react-native';
import { PinnedFooter } from './PinnedFooter';
import { SHEET_HANDLE_HEIGHT, SheetFrame } from './SheetFrame';
import { useIsCompact } from './theme/use-is-compact';
import { useBottomInset } from './use-bottom-inset';
import { useMaxSheetHeight } from './use-map-layout';
import { useMeasuredHeight } from './use-measured-height';

/** Keeps room for a pin above the sheet, except on a compact screen. */
const MIN_MAP_HEIGHT = 88;

interface MapSheetProps {
  /** Pinned above `children`. */
  header?: ReactNode;
  /** Pinned below `children`. */
  footer?: ReactNode;
  onHeightChange: (height: number) => void;
  /** With it, dragging the sheet down closes it. */
  onClose?: () => void;
  children: ReactNode;
}

/** A sheet over a map, as tall as its content. `children` scroll when they do not fit. */
export function MapSheet({ header, footer, onHeightChange, onClose, children }: MapSheetProps): ReactNode {
  const maxHeight = useMaxSheetHeight() - (useIsCompact() ? 0 : MIN_MAP_HEIGHT);
  const bottomInset = useBottomInset();
  const [headerHeight, measureHeader] = useMeasuredHeight();
  const [contentHeight, measureContent] = useMeasuredHeight();
  const [footerHeight, measureFooter] = useMeasuredHeight();

  const fullHeight = SHEET_HANDLE_HEIGHT + headerHeight + contentHeight + footerHeight;
  const height = Math.min(fullHeight, maxHeight);
  const snapPoints = useMemo(() => [height], [height]);
  useEffect(() => onHeightChange(height), [height, onHeightChange]);

  return (
    <SheetFrame snapPoints={snapPoints} onClose={onClose}>
      <NativeView onLayout={measureHeader}>
        <View paddingHorizontal="$lg" paddingBottom={header ? '$md' : 0}>
          {header}
        </View>
      </NativeView>
      <BottomSheetScrollView tabIndex={0}>
        <NativeView onLayout={measureContent}>
          <View gap="$md" paddingHorizontal="$lg" paddingBottom={footer ? '$xs' : bottomInset}>
            {children}
          </View>
        </NativeView>
      </BottomSheetScrollView>
      <NativeView onLayout={measureFooter}>
        {footer ? <PinnedFooter hasDivider={fullHeight > maxHeight}>{footer}</PinnedFooter> : null}
      </NativeView>
    </SheetFrame>
  );
}
