import { placeListSchema, type Place } from '@garbi/shared';
import { useRiderValue, type RiderValueDefinition } from '../../runtime/use-rider-value';
import { getPlaceKey } from './place-labels';

const MAX_RECENT_PLACE_COUNT = 6;

const RECENT_PLACES: RiderValueDefinition<Place[]> = {
  key: 'recentPlaces',
  schema: placeListSchema,
  defaultValue: [],
};

interface RecentPlaces {
  /** Latest first. */
  recentPlaces: Place[];
  addRecentPlace: (place: Place) => void;
  clearRecentPlaces: () => void;
}

export function useRecentPlaces(): RecentPlaces {
  const [recentPlaces, updateRecentPlaces] = useRiderValue(RECENT_PLACES);

  function addRecentPlace(place: Place): void {
    updateRecentPlaces((places) => {
      const otherPlaces = places.filter((otherPlace) => getPlaceKey(otherPlace) !== getPlaceKey(place));
      return [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT);
    });
  }

  return { recentPlaces, addRecentPlace, clearRecentPlaces: () => updateRecentPlaces(() => []) };
}
