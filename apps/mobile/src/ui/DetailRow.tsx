import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { IconCircle } from './IconCircle';
import { Row } from './Row';
import { Text } from './Text';

interface DetailRowProps {
  icon: LucideIcon;
  label: string;
  value: string;
}

/** A read-only value below its label. */
export function DetailRow({ icon, label, value }: DetailRowProps): ReactNode {
  return (
    <Row gap="$md" paddingHorizontal={14} paddingVertical={10}>
      <IconCircle icon={icon} />
      <View flex={1}>
        <Text variant="caption" color="$textSecondary">
          {label}
        </Text>
        <Text variant="bodyStrong">{value}</Text>
      </View>
    </Row>
  );
}
