import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './theme/tones';
import { useIsCompact } from './theme/use-is-compact';
import { useAnnouncement } from './use-announcement';

interface ScreenTitleProps {
  title: string;
  /** The coloured second half of the title. */
  accent?: string;
  /** Starts `accent` on its own line. */
  hasLineBreak?: boolean;
  tone?: Tone;
  description?: string;
  /** Has the screen reader say the title, for a screen whose title changes with its state. */
  isAnnounced?: boolean;
}

export function ScreenTitle({
  title,
  accent,
  hasLineBreak,
  tone = 'primary',
  description,
  isAnnounced,
}: ScreenTitleProps): ReactNode {
  const variant = useIsCompact() ? 'titleCompact' : 'title';
  useAnnouncement(isAnnounced ? [title, accent].join(' ') : undefined);
  return (
    <View gap="$sm" paddingTop="$xs">
      <Text role="heading" aria-level={1} variant={variant}>
        {title}
        {accent ? (
          <Text variant={variant} color={`$${TONE_COLORS[tone].content}`}>
            {hasLineBreak ? '\n' : ' '}
            {accent}
          </Text>
        ) : null}
      </Text>
      {description ? <Text color="$textSecondary">{description}</Text> : null}
    </View>
  );
}
