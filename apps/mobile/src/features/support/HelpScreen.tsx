import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useAccount } from '../../api/me';
import { useServiceConfig } from '../../api/service-config';
import { useI18n } from '../../i18n/use-i18n';
import { GroupedList } from '../../ui/GroupedList';
import { ListItem } from '../../ui/ListItem';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { CommonQuestions } from './CommonQuestions';
import { getUnreadReplyBadge } from './get-unread-reply-badge';
import { SupportPhoneItem } from './SupportPhoneItem';

export function HelpScreen(): ReactNode {
  const { t } = useI18n();
  const unreadReplyCount = useAccount().data?.unreadReplyCount;
  const supportPhone = useServiceConfig().data?.supportPhone;

  return (
    <Screen header={<ScreenHeader />}>
      <ScreenTitle title={t('support.title')} accent={t('support.accent')} />
      <GroupedList>
        <ListItem
          icon={Pencil}
          iconTone="primary"
          title={t('support.write')}
          subtitle={t('support.writeHint')}
          onPress={() => router.navigate('/support/new')}
        />
        <ListItem
          icon={MessageCircle}
          iconTone="primary"
          title={t('support.messages.action')}
          badge={getUnreadReplyBadge(unreadReplyCount, t)}
          onPress={() => router.navigate('/support/messages')}
        />
        {supportPhone ? <SupportPhoneItem phoneNumber={supportPhone} /> : null}
      </GroupedList>
      <CommonQuestions />
    </Screen>
  );
}
