import type { ReactNode } from 'react';
import { Text } from './Text';

/** Small centred text beside a main button. */
export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" color="$textSecondary" textAlign="center">
      {children}
    </Text>
  );
}
