import { radii } from '@garbi/shared';
import BottomSheet from '@gorhom/bottom-sheet';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useColors } from './theme/use-colors';
import { useFloatingShadow } from './theme/use-floating-shadow';

export const SHEET_HANDLE_HEIGHT = 22;

const SHEET_STYLE = { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet };

function SheetHandle(): ReactNode {
  return (
    <View height={SHEET_HANDLE_HEIGHT} alignItems="center" paddingTop="$sm">
      <View width={36} height={4} borderRadius="$full" backgroundColor="$border" />
    </View>
  );
}

interface SheetFrameProps {
  /** The heights at which the sheet rests, lowest first. */
  snapPoints: number[];
  snapIndex?: number;
  /** Receives the index of the snap point at which the sheet has come to rest, or -1 once closed. */
  onSnap?: (snapIndex: number) => void;
  /** With it, dragging the sheet down closes it. */
  onClose?: () => void;
  children: ReactNode;
}

/**
 * The draggable surface of a sheet. The library's own handle, background and accessibility props are replaced,
 * because they have English labels and merge the content into one screen reader element.
 */
export function SheetFrame({
  snapPoints,
  snapIndex = 0,
  onSnap,
  onClose,
  children,
}: SheetFrameProps): ReactNode {
  const { background } = useColors();
  const boxShadow = useFloatingShadow();
  return (
    <BottomSheet
      snapPoints={snapPoints}
      index={snapIndex}
      enableDynamicSizing={false}
      enablePanDownToClose={onClose !== undefined}
      onChange={onSnap}
      onClose={onClose}
      handleComponent={SheetHandle}
      backgroundComponent={null}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={[SHEET_STYLE, { backgroundColor: background, boxShadow }]}
    >
      {children}
    </BottomSheet>
  );
}
