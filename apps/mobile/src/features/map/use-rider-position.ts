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
  const isPermitted = canReadPosition(status);

  useEffect(() => {
    if (!isPermitted || !isFocused) return undefined;
    void locationProvider
      .getLastPosition(MAX_POSITION_AGE_MS)
      .then((lastPosition) => setPosition((currentPosition) => currentPosition ?? lastPosition));
    return locationProvider.watchPosition(setPosition);
  }, [locationProvider, isPermitted, isFocused]);

  return isPermitted ? position : null;
}
