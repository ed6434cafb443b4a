import type { Position } from '@garbi/shared';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useServices } from '../../runtime/runtime-context';
import { useLocationPermission } from '../../runtime/use-permission';
import { MAX_POSITION_AGE_MS, type LocationPermission } from '../../services/location-provider';

export function canReadPosition(permission: LocationPermission | undefined): boolean {
  return permission === 'granted' || permission === 'approximate';
}

/** Follows the phone while the calling screen is on top. Returns `null` without permission or a fix; never prompts. */
export function useRiderPosition(): Position | null {
  const { locationProvider } = useServices();
  const { status } = useLocationPermission();
  const isFocused = useIsFocused();
  const [position, setPosition] = useState<Position | null>(null);

  useEffect(() => {
    if (!canReadPosition(status) || !isFocused) return undefined;

    // Underground no update arrives, and `position` may be from before a whole trip under another screen.
    let hasUpdate = false;
    void locationProvider.getLastPosition(MAX_POSITION_AGE_MS).then((lastPosition) => {
      if (!hasUpdate) setPosition(lastPosition);
    });
    return locationProvider.watchPosition((newPosition) => {
      hasUpdate = true;
      setPosition(newPosition);
    });
  }, [locationProvider, status, isFocused]);

  return canReadPosition(status) ? position : null;
}
