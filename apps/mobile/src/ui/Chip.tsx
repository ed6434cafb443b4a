import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 6,
  minHeight: 32,
  maxWidth: '100%',
  paddingHorizontal: '$md',
  borderRadius: '$full',
  backgroundColor: '$surface',
} as const;

/** Extends the chip's 32 points to a 44-point touch target. */
const HIT_SLOP = 6;

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  /** Replaces `icon`. */
  leading?: ReactNode;
  isTabular?: boolean;
  onPress?: () => void;
}

export function Chip({ label, icon, leading, isTabular, onPress }: ChipProps): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <Icon icon={icon} color="primaryText" size={16} />)}
      <Text variant="captionStrong" flexShrink={1} isTabular={isTabular}>
        {label}
      </Text>
    </>
  );
  if (!onPress) return <Row {...CHIP_STYLE}>{content}</Row>;
  return (
    <Touchable label={label} onPress={onPress} hitSlop={HIT_SLOP} {...CHIP_STYLE}>
      {content}
    </Touchable>
  );
}
