import { spacing } from '@garbi/shared';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useMarkRepliesRead, useSupportMessages } from '../../api/support';
import { useI18n } from '../../i18n/use-i18n';
import { Button } from '../../ui/Button';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { StatusMessage } from '../../ui/StatusMessage';
import { MessageCard } from './MessageCard';

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
});

export function MessagesScreen(): ReactNode {
  const { t } = useI18n();
  const messagesQuery = useSupportMessages();
  const { data: messages } = messagesQuery;
  const { mutate: markRepliesRead } = useMarkRepliesRead();

  useEffect(() => {
    if (messages?.some((message) => message.isReplyUnread)) markRepliesRead();
  }, [messages, markRepliesRead]);

  const footer = (
    <Button icon={Pencil} label={t('support.write')} onPress={() => router.navigate('/support/new')} />
  );
  const emptyContent = messages ? (
    <StatusMessage
      icon={MessageCircle}
      title={t('support.messages.emptyTitle')}
      message={t('support.messages.emptyMessage')}
    />
  ) : (
    <QueryFallback query={messagesQuery} placeholderHeights={[150, 96]} />
  );

  return (
    <Screen header={<ScreenHeader />} footer={footer} isScrollable={false}>
      <FlatList
        data={messages}
        renderItem={({ item }) => <MessageCard message={item} />}
        ListHeaderComponent={
          <ScreenTitle title={t('support.messages.title')} accent={t('support.messages.accent')} />
        }
        ListEmptyComponent={emptyContent}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}
