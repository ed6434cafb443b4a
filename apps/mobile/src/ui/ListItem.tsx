import type { ColorName } from '@garbi/shared';
import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Row } from './Row';
import { SelectionIndicator } from './SelectionIndicator';
import { StatusBadge, type StatusBadgeProps } from './StatusBadge';
import { Text } from './Text';
import type { Tone } from './theme/tones';
import { useIsNarrow } from './theme/use-is-narrow';
import { Touchable } from './Touchable';

const ROW_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: '$md',
  minHeight: 52,
  paddingHorizontal: 14,
  paddingVertical: 10,
} as const;

interface ListItemProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  icon?: LucideIcon;
  iconTone?: Tone;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** `value`, `badge` and `trailing` stand at the end of the row. A pressable row with none of them shows a chevron. */
  value?: string;
  badge?: StatusBadgeProps;
  trailing?: ReactNode;
  /** Makes a pressable row one option of a radio group. */
  isChecked?: boolean;
  onPress?: () => void;
}

export function ListItem(props: ListItemProps): ReactNode {
  const { title, titleColor = 'text', subtitle, icon, iconTone, leading } = props;
  const { value, badge, trailing, isChecked, onPress } = props;
  const isNarrow = useIsNarrow();
  const isRadio = isChecked !== undefined;
  const hasEndContent = isRadio || Boolean(value ?? badge ?? trailing);

  const content = (
    <>
      {leading ?? (icon && !isNarrow && <IconCircle icon={icon} tone={iconTone} />)}
      <View flex={1}>
        <Text variant="bodyStrong" color={`$${titleColor}`}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="$textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {Boolean(value ?? badge) && (
        <View alignItems="flex-end" gap={2} maxWidth="42%">
          {value ? (
            <Text variant="bodyStrong" textAlign="right">
              {value}
            </Text>
          ) : null}
          {badge && <StatusBadge {...badge} />}
        </View>
      )}
      {trailing}
      {isRadio && <SelectionIndicator isSelected={isChecked} />}
      {onPress && !hasEndContent && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  );

  if (!onPress) return <Row {...ROW_STYLE}>{content}</Row>;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      isChecked={isChecked}
      label={[title, subtitle, value, badge?.label].filter(Boolean).join(', ')}
      onPress={onPress}
      {...ROW_STYLE}
    >
      {content}
    </Touchable>
  );
}
