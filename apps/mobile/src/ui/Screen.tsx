import { spacing } from '@garbi/shared';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PinnedFooter } from './PinnedFooter';
import { useBottomInset, useTabBarInset } from './use-bottom-inset';
import { useMeasuredHeight } from './use-measured-height';
import { useScrollOverflow } from './use-scroll-overflow';

/** The keyboard library measures from the caret. This also clears the rest of the field and a two-line error. */
const CARET_CLEARANCE_POINTS = 64;

interface ScreenProps {
  /** Pinned above the content; usually a `ScreenHeader`. */
  header?: ReactNode;
  /** Pinned below the content, and above the keyboard while it is open. */
  footer?: ReactNode;
  hasTabBar?: boolean;
  /** Set to `false` when `children` scroll by themselves. They then get no margins. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, hasTabBar, isScrollable = true, children }: ScreenProps): ReactNode {
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const tabBarInset = useTabBarInset();
  const [footerHeight, measureFooter] = useMeasuredHeight();
  const [hasOverflow, measurementProps] = useScrollOverflow();
  const edgeInset = hasTabBar ? tabBarInset : bottomInset;

  return (
    <View flex={1} paddingTop={topInset} backgroundColor="$background">
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          {...measurementProps}
          bottomOffset={(footer ? footerHeight : 0) + CARET_CLEARANCE_POINTS}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View
            flexGrow={1}
            gap="$lg"
            paddingHorizontal="$lg"
            paddingTop="$sm"
            paddingBottom={spacing.lg + (footer ? 0 : edgeInset)}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View flex={1}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset - spacing.md }} onLayout={measureFooter}>
          <View backgroundColor="$background">
            <PinnedFooter hasDivider={hasOverflow}>{footer}</PinnedFooter>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
