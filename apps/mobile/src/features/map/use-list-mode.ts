import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useCarParks } from '../../api/car-parks';
import { useServices } from '../../runtime/runtime-context';
import { useIsOnline } from '../../runtime/use-is-online';

/** How much of the map the list of car parks covers. */
export type ListMode = 'hidden' | 'half' | 'full';

export interface ListModeState {
  listMode: ListMode;
  /** `undefined` while there are no pins to switch to. */
  setListMode: ((listMode: ListMode) => void) | undefined;
}

function useIsScreenReaderEnabled(): boolean {
  const { device } = useServices();
  const { data: isEnabled = false } = useQuery({
    queryKey: ['screen-reader'],
    queryFn: () => device.isScreenReaderEnabled(),
    networkMode: 'always',
  });
  return isEnabled;
}

export function useListMode(areTilesAvailable: boolean): ListModeState {
  const { MapView } = useServices();
  const { data: carParks, isPaused, errorUpdateCount } = useCarParks();
  const isOnline = useIsOnline();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [chosenMode, setChosenMode] = useState<ListMode>();

  const hasNoPins = carParks ? carParks.length === 0 : isPaused || errorUpdateCount > 0;
  if (!MapView || hasNoPins) return { listMode: 'full', setListMode: undefined };

  function getDefaultMode(): ListMode {
    if (isScreenReaderEnabled) return 'full';
    return isOnline && areTilesAvailable ? 'hidden' : 'half';
  }

  return { listMode: chosenMode ?? getDefaultMode(), setListMode: setChosenMode };
}
