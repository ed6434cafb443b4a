import type { Place } from '@garbi/shared';
import { View } from '@tamagui/core';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { SectionHeader } from '../../ui/SectionHeader';
import { StatusMessage } from '../../ui/StatusMessage';
import { PlaceList } from './PlaceList';
import { useRecentPlaces } from './use-recent-places';

export function RecentPlaces({ onSelect }: { onSelect: (place: Place) => void }): ReactNode {
  const { t } = useI18n();
  const { recentPlaces, clearRecentPlaces } = useRecentPlaces();

  if (recentPlaces.length === 0) {
    return <StatusMessage icon={Route} title={t('search.intro.title')} message={t('search.intro.message')} />;
  }
  return (
    <View gap={10}>
      <SectionHeader
        title={t('search.recent.title')}
        action={{ label: t('search.recent.clear'), onPress: clearRecentPlaces }}
      />
      <PlaceList places={recentPlaces} onSelect={onSelect} />
    </View>
  );
}
