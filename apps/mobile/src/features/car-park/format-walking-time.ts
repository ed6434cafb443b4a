import { calculateDistanceMeters, estimateWalkingMinutes, type Position } from '@garbi/shared';
import type { I18n } from '../../i18n/use-i18n';

const MAX_WALKING_MINUTES = 45;

/** Returns "7 min walk", or the distance when it is too far to walk. */
export function formatWalkingTime({ t, formatDistance }: I18n, from: Position, to: Position): string {
  const distanceMeters = calculateDistanceMeters(from, to);
  const minutes = estimateWalkingMinutes(distanceMeters);
  return minutes > MAX_WALKING_MINUTES
    ? formatDistance(distanceMeters)
    : t('carPark.walkingTime', { minutes });
}
