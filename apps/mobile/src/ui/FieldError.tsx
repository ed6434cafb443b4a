import { View } from '@tamagui/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap={6} alignItems="flex-start">
      <View paddingTop={1}>
        <Icon icon={CircleAlert} color="errorText" size={16} />
      </View>
      <Text variant="captionStrong" color="$errorText" flex={1}>
        {message}
      </Text>
    </Row>
  );
}
