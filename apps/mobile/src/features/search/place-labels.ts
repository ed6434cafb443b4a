import type { Place } from '@garbi/shared';
import { joinDetails } from '../../i18n/join-details';
import type { Translate } from '../../i18n/translate';

/** A place has no ID, and names repeat between towns and categories. */
export function getPlaceKey({ name, category, lat, lon }: Place): string {
  return [name, category, lat, lon].join();
}

export function formatPlaceSubtitle(t: Translate, { category, area }: Place): string {
  return joinDetails(t(`search.categories.${category}`), area);
}
