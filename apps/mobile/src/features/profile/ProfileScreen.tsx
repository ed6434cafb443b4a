import { View } from '@tamagui/core';
import { router, useFocusEffect } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Languages from 'lucide-react-native/icons/languages';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, type ReactNode } from 'react';
import { useAccount } from '../../api/me';
import { useI18n } from '../../i18n/use-i18n';
import { GroupedList } from '../../ui/GroupedList';
import { LanguageSwitch } from '../../ui/LanguageSwitch';
import { ListItem } from '../../ui/ListItem';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { getUnreadReplyBadge } from '../support/get-unread-reply-badge';
import { AccountList } from './AccountList';
import { ExportDataItem } from './ExportDataItem';
import { ProfileHeader } from './ProfileHeader';
import { SignOutItem } from './SignOutItem';

export function ProfileScreen(): ReactNode {
  const { t } = useI18n();
  const { data: account, refetch } = useAccount();
  // The tab stays mounted, so each visit reloads the statuses and the reply count.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return (
    <Screen hasTabBar>
      <View gap="$md">
        <ScreenTitle title={t('common.tabs.profile')} />
        <ProfileHeader />
        <AccountList licence={account?.licence} />
        <GroupedList>
          <ListItem icon={Languages} title={t('profile.language')} trailing={<LanguageSwitch />} />
          <ListItem
            icon={LifeBuoy}
            title={t('profile.help')}
            badge={getUnreadReplyBadge(account?.unreadReplyCount, t)}
            onPress={() => router.navigate('/support')}
          />
          <ListItem icon={FileText} title={t('profile.terms')} onPress={() => router.navigate('/terms')} />
        </GroupedList>
        <GroupedList>
          <ExportDataItem />
          <SignOutItem />
          <ListItem
            icon={Trash}
            title={t('profile.deletion.action')}
            titleColor="errorText"
            onPress={() => router.navigate('/profile/delete')}
          />
        </GroupedList>
      </View>
    </Screen>
  );
}
