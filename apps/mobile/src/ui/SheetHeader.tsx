import { View } from '@tamagui/core';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useI18n } from '../i18n/use-i18n';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

interface SheetHeaderProps {
  title: string;
  subtitle: string;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps): ReactNode {
  const { t } = useI18n();
  useAnnouncement(title);
  return (
    <Row gap="$md" alignItems="flex-start">
      <View flex={1}>
        <Text role="heading" aria-level={1} variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="$textSecondary">
          {subtitle}
        </Text>
      </View>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </Row>
  );
}
