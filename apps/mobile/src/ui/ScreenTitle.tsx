import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Text } from './Text';
import { useIsCompact } from './theme/use-is-compact';

interface ScreenTitleProps {
  title: string;
  /** The coloured second half of the title. */
  accent?: string;
  /** Starts `accent` on its own line. */
  hasLineBreak?: boolean;
  tone?: 'primary' | 'error';
  description?: string;
}

export function ScreenTitle({
  title,
  accent,
  hasLineBreak,
  tone = 'primary',
  description,
}: ScreenTitleProps): ReactNode {
  const variant = useIsCompact() ? 'titleCompact' : 'title';
  return (
    <View gap="$sm" paddingTop="$xs">
      <Text role="heading" aria-level={1} variant={variant}>
        {title}
        {accent ? (
          <Text variant={variant} color={tone === 'error' ? '$errorText' : '$primaryText'}>
            {hasLineBreak ? '\n' : ' '}
            {accent}
          </Text>
        ) : null}
      </Text>
      {description ? <Text color="$textSecondary">{description}</Text> : null}
    </View>
  );
}
