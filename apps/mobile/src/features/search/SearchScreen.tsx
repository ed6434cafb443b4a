import type { Place } from '@garbi/shared';
import { View } from '@tamagui/core';
import { useState, type ReactNode } from 'react';
import { useI18n } from '../../i18n/use-i18n';
import { useBackHandler } from '../../navigation/use-back-handler';
import { useIsOnline } from '../../runtime/use-is-online';
import { OfflineAlert } from '../../ui/OfflineAlert';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { DestinationView } from './DestinationView';
import { RecentPlaces } from './RecentPlaces';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { useRecentPlaces } from './use-recent-places';

export function SearchScreen(): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const { addRecentPlace } = useRecentPlaces();
  const [inputText, setInputText] = useState('');
  const [selectedPlace, setSelectedPlace] = useState<Place | null>(null);

  function selectPlace(place: Place): void {
    addRecentPlace(place);
    setSelectedPlace(place);
  }

  function clearSelection(): void {
    setSelectedPlace(null);
  }

  useBackHandler(selectedPlace !== null, clearSelection);
  if (selectedPlace) return <DestinationView place={selectedPlace} onBack={clearSelection} />;

  const searchText = inputText.trim();
  const header = (
    <ScreenHeader>
      <SearchField value={inputText} onChangeText={setInputText} />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      {!isOnline && <OfflineAlert title={t('common.offline.notice')} message={t('search.offline')} />}
      {/* Keeps status messages at the top, where the keyboard does not cover them. */}
      <View>
        {isOnline && searchText ? (
          <SearchResults searchText={searchText} onSelect={selectPlace} />
        ) : (
          <RecentPlaces onSelect={selectPlace} />
        )}
      </View>
    </Screen>
  );
}
