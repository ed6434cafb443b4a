import type { Place } from '@garbi/shared';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { usePlaces } from '../../api/places';
import { useI18n } from '../../i18n/use-i18n';
import { QueryFallback } from '../../ui/QueryFallback';
import { StatusMessage } from '../../ui/StatusMessage';
import { useAnnouncement } from '../../ui/use-announcement';
import { PlaceList } from './PlaceList';
import { useDebouncedValue } from './use-debounced-value';

const DEBOUNCE_DELAY_MS = 200;
const PLACEHOLDER_HEIGHTS = [56, 56, 56];

interface SearchResultsProps {
  searchText: string;
  onSelect: (place: Place) => void;
}

export function SearchResults({ searchText, onSelect }: SearchResultsProps): ReactNode {
  const { t } = useI18n();
  const query = usePlaces(useDebouncedValue(searchText, DEBOUNCE_DELAY_MS));
  const places = query.data;
  useAnnouncement(places?.length ? t('search.resultCount', { count: places.length }) : undefined);

  if (!places) return <QueryFallback query={query} placeholderHeights={PLACEHOLDER_HEIGHTS} />;
  if (places.length === 0) {
    return (
      <StatusMessage
        icon={SearchX}
        tone="neutral"
        title={t('search.noResults.title')}
        message={t('search.noResults.message')}
      />
    );
  }
  return <PlaceList places={places} onSelect={onSelect} />;
}
