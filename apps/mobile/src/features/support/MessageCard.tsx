import type { SupportMessage } from '@garbi/shared';
import { View } from '@tamagui/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { useIsCurrentYear } from '../../runtime/use-is-current-year';
import { Card } from '../../ui/Card';
import { Logo } from '../../ui/illustrations/Logo';
import { Row } from '../../ui/Row';
import { StatusBadge } from '../../ui/StatusBadge';
import { Text } from '../../ui/Text';
import { TextLink } from '../../ui/TextLink';

const STATUS_TONES = { waiting: 'neutral', unread: 'warning', answered: 'primary' } as const;

function getMessageStatus({ reply, isReplyUnread }: SupportMessage): keyof typeof STATUS_TONES {
  if (reply === null) return 'waiting';
  return isReplyUnread ? 'unread' : 'answered';
}

export function MessageCard({ message }: { message: SupportMessage }): ReactNode {
  const { t, formatDate } = useI18n();
  const { createdAt, body, tripId, reply } = message;
  const status = getMessageStatus(message);
  const dateStyle = useIsCurrentYear(createdAt) ? 'dayMonth' : 'long';

  return (
    <Card gap={10} padding={14}>
      <Row flexWrap="wrap" justifyContent="space-between" gap="$sm">
        <Text variant="caption" color="$textSecondary">
          {formatDate(createdAt, dateStyle)}, {formatDate(createdAt, 'time')}
        </Text>
        <StatusBadge label={t(`support.messages.statuses.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
      <Text>{body}</Text>
      {tripId !== null && (
        <TextLink
          label={t('support.messages.viewTrip')}
          onPress={() => router.navigate(`/trips/${tripId}`)}
        />
      )}
      {reply !== null && (
        <View gap={6} padding="$md" borderRadius="$field" backgroundColor="$primaryContainer">
          <Row gap="$sm">
            <Logo size={20} />
            <Text variant="captionStrong" color="$primaryText">
              {t('support.messages.replyAuthor')}
            </Text>
          </Row>
          <Text>{reply}</Text>
        </View>
      )}
    </Card>
  );
}
