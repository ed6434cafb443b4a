import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './theme/tones';
import { Touchable } from './Touchable';
import { useAnnouncement } from './use-announcement';

const DEFAULT_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  primary: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

export interface InlineAlertProps {
  /** A `neutral` alert is a note. The other tones report a change of state, which the screen reader announces. */
  tone?: Tone;
  icon?: LucideIcon;
  /** A sentence in bold, before `message`. */
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function InlineAlert({
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
}: InlineAlertProps): ReactNode {
  const contentColor = tone === 'neutral' ? 'text' : TONE_COLORS[tone].content;
  useAnnouncement(tone === 'neutral' ? undefined : [title, message].join(' ').trim());

  return (
    <Row
      alignItems="flex-start"
      gap={10}
      paddingHorizontal={14}
      paddingVertical="$md"
      borderRadius={14}
      backgroundColor={`$${TONE_COLORS[tone].container}`}
    >
      <View paddingTop={1}>
        <Icon icon={icon} color={contentColor} size={18} />
      </View>
      <View flex={1} gap="$xs">
        <Text variant="callout" color={`$${contentColor}`}>
          {title ? (
            <Text variant="calloutStrong" color={`$${contentColor}`}>
              {title}{' '}
            </Text>
          ) : null}
          {message}
        </Text>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} hitSlop={12} alignSelf="flex-start">
            <Text variant="calloutStrong" color={`$${contentColor}`} textDecorationLine="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Row>
  );
}
