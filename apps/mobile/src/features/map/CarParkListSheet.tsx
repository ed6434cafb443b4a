import { View } from '@tamagui/core';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { InlineAlert, type InlineAlertProps } from '../../ui/InlineAlert';
import { SheetFrame } from '../../ui/SheetFrame';
import { Text } from '../../ui/Text';
import { useIsCompact } from '../../ui/theme/use-is-compact';
import { TAB_BAR_HEIGHT, useBottomInset } from '../../ui/use-bottom-inset';
import { useMaxSheetHeight } from '../../ui/use-map-layout';
import { CarParkList, type CarParkListProps } from './CarParkList';
import type { ListMode, ListModeState } from './use-list-mode';

const HALF_HEIGHT_RATIO = 0.62;
const COMPACT_HALF_HEIGHT_RATIO = 0.74;
const MODES_BY_SNAP_INDEX: readonly ListMode[] = ['half', 'full'];

interface CarParkListSheetProps extends CarParkListProps, ListModeState {
  notice: InlineAlertProps | null;
  onHeightChange: (height: number) => void;
}

export function CarParkListSheet(props: CarParkListSheetProps): ReactNode {
  const { listMode, setListMode, notice, onHeightChange, ...listProps } = props;
  const { t } = useI18n();
  const maskHeight = useBottomInset() + TAB_BAR_HEIGHT / 2;
  const fullHeight = useMaxSheetHeight();
  const halfHeight = Math.round(
    fullHeight * (useIsCompact() ? COMPACT_HALF_HEIGHT_RATIO : HALF_HEIGHT_RATIO),
  );
  const snapPoints = useMemo(() => [halfHeight, fullHeight], [halfHeight, fullHeight]);

  const height = listMode === 'full' ? fullHeight : halfHeight;
  useEffect(() => onHeightChange(height), [height, onHeightChange]);

  function handleSnap(snapIndex: number): void {
    const snappedMode = MODES_BY_SNAP_INDEX[snapIndex];
    if (snappedMode && snappedMode !== listMode) setListMode?.(snappedMode);
  }

  return (
    <>
      <SheetFrame
        snapPoints={snapPoints}
        snapIndex={MODES_BY_SNAP_INDEX.indexOf(listMode)}
        onSnap={handleSnap}
        onClose={setListMode && (() => setListMode('hidden'))}
      >
        <View gap="$md" paddingHorizontal="$lg" paddingBottom="$md">
          <Text role="heading" aria-level={1} variant="heading">
            {t('map.list.title')}
          </Text>
          {notice && <InlineAlert tone="warning" {...notice} />}
        </View>
        <CarParkList {...listProps} />
      </SheetFrame>
      {/* Hides the rows that would show below the floating tab bar. */}
      <View
        position="absolute"
        left={0}
        right={0}
        bottom={0}
        height={maskHeight}
        backgroundColor="$background"
      />
    </>
  );
}
