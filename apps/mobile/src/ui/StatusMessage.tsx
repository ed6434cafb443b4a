import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './theme/tones';
import { useAnnouncement } from './use-announcement';

interface StatusMessageProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Fills an area that has no content to show: empty, failed or offline. */
export function StatusMessage({
  icon,
  tone = 'primary',
  title,
  message,
  action,
}: StatusMessageProps): ReactNode {
  useAnnouncement(title);
  return (
    <View
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap="$lg"
      paddingHorizontal="$lg"
      paddingVertical="$xl"
    >
      <View
        padding="$sm"
        borderRadius="$full"
        borderWidth={1.5}
        borderColor={`$${TONE_COLORS[tone].container}`}
      >
        <IconCircle icon={icon} tone={tone} size={72} />
      </View>
      <View gap="$xs" maxWidth={320}>
        <Text role="heading" aria-level={2} variant="heading" textAlign="center">
          {title}
        </Text>
        <Text color="$textSecondary" textAlign="center">
          {message}
        </Text>
      </View>
      {action && <Button variant="tonal" size="small" {...action} />}
    </View>
  );
}
