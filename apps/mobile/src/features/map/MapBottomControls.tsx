import { spacing, type Position } from '@garbi/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useTabBarInset } from '../../ui/use-bottom-inset';
import { LocateButton } from './LocateButton';
import { MapBanner } from './MapBanner';

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 0,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  locateButton: { alignSelf: 'flex-end', marginRight: spacing.xs },
});

interface MapBottomControlsProps {
  riderPosition: Position | null;
  /** Without it, the locate button is hidden. */
  onLocate: (() => void) | undefined;
  /** Measures the banner together with the space of the tab bar below it. */
  onBannerLayout: (event: LayoutChangeEvent) => void;
}

export function MapBottomControls({
  riderPosition,
  onLocate,
  onBannerLayout,
}: MapBottomControlsProps): ReactNode {
  const paddingBottom = useTabBarInset() + spacing.sm;
  return (
    <View style={styles.container}>
      <View style={styles.locateButton}>{onLocate && <LocateButton onLocate={onLocate} />}</View>
      <View style={{ paddingBottom }} onLayout={onBannerLayout}>
        <MapBanner riderPosition={riderPosition} />
      </View>
    </View>
  );
}
