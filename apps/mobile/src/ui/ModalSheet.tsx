import { spacing } from '@garbi/shared';
import { View } from '@tamagui/core';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useI18n } from '../i18n/use-i18n';
import { Button } from './Button';
import { PinnedFooter } from './PinnedFooter';
import { Text } from './Text';
import { useFloatingShadow } from './theme/use-floating-shadow';
import { useScrollOverflow } from './use-scroll-overflow';

interface ModalSheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Defaults to a button that closes the sheet. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A sheet over a dimmed screen. The native modal confines the screen reader and handles Android's back button. */
export function ModalSheet({ isOpen, title, onClose, footer, children }: ModalSheetProps): ReactNode {
  const { t } = useI18n();
  const floatingShadow = useFloatingShadow();
  const [hasOverflow, measurementProps] = useScrollOverflow();
  // A native modal would stay above a screen that a link or the end of a trip opens.
  const isScreenFocused = useIsFocused();

  return (
    <Modal
      aria-label={title}
      visible={isOpen && isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View flex={1} justifyContent="flex-end" backgroundColor="$scrim">
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          maxHeight="90%"
          paddingTop="$xl"
          borderTopLeftRadius="$sheet"
          borderTopRightRadius="$sheet"
          backgroundColor="$background"
          boxShadow={floatingShadow}
        >
          <ScrollView
            {...measurementProps}
            tabIndex={0}
            alwaysBounceVertical={false}
            contentContainerStyle={{
              gap: spacing.md,
              paddingHorizontal: spacing.lg,
              paddingBottom: spacing.sm,
            }}
          >
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {children}
          </ScrollView>
          <PinnedFooter hasDivider={hasOverflow}>
            {footer ?? <Button variant="tonal" label={t('common.done')} onPress={onClose} />}
          </PinnedFooter>
        </View>
      </View>
    </Modal>
  );
}
