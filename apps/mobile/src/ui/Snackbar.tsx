import { FLOATING_SHADOW, spacing } from '@garbi/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

const VISIBLE_DURATION_MS = 3500;

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
});

const useSnackbarStore = create<{ message?: string }>(() => ({}));

/** Confirms a completed action. A failure belongs in an `InlineAlert`, which stays until the rider acts. */
export function showSnackbar(message: string): void {
  useSnackbarStore.setState({ message });
}

function hideSnackbar(): void {
  useSnackbarStore.setState({ message: undefined });
}

/** Appears at the top, because the bottom of every screen holds its main button or the tab bar. */
export function Snackbar(): ReactNode {
  const { message } = useSnackbarStore();
  const topInset = useSafeAreaInsets().top;
  useAnnouncement(message);

  useEffect(() => hideSnackbar, []);
  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(hideSnackbar, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOut}
      style={[styles.container, { top: topInset + spacing.sm }]}
    >
      <Row
        gap={10}
        minHeight="$button"
        paddingHorizontal="$lg"
        paddingVertical="$md"
        borderRadius="$card"
        backgroundColor="$inverseSurface"
        boxShadow={FLOATING_SHADOW}
      >
        <Icon icon={CircleCheck} color="inverseTextSecondary" />
        <Text variant="calloutStrong" color="$inverseText" flex={1}>
          {message}
        </Text>
      </Row>
    </Animated.View>
  );
}
