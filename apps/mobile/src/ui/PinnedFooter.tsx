import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useBottomInset } from './use-bottom-inset';

interface PinnedFooterProps {
  /** Shows that the content above continues under the footer. */
  hasDivider: boolean;
  children: ReactNode;
}

export function PinnedFooter({ hasDivider, children }: PinnedFooterProps): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <View
      gap="$sm"
      paddingHorizontal="$lg"
      paddingTop="$sm"
      paddingBottom={bottomInset}
      borderTopWidth={1}
      borderColor={hasDivider ? '$border' : '$background'}
    >
      {children}
    </View>
  );
}
