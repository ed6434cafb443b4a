import type { LocationProvider } from '@garbi/mobile/services/location-provider';
import type { Position } from '@garbi/shared';
import { shallow } from 'zustand/shallow';
import { phoneStore, requestPermission, syncPhoneState } from './simulated-phone';

function getPositionFix(): Position | null {
  const { hasPositionFix, position } = phoneStore.getState();
  return hasPositionFix ? position : null;
}

export const previewLocationProvider: LocationProvider = {
  getPermission: async () => phoneStore.getState().locationPermission,
  requestPermission: () => requestPermission('locationPermission'),
  getLastPosition: async () => getPositionFix(),

  async getCurrentPosition() {
    await syncPhoneState();
    // Without a fix, a phone's request never settles.
    return getPositionFix() ?? new Promise<Position>(() => {});
  },

  watchPosition(listener) {
    let reportedPosition: Position | null = null;
    function reportChangedPosition(): void {
      const position = getPositionFix();
      if (position && !shallow(position, reportedPosition)) listener(position);
      reportedPosition = position;
    }
    reportChangedPosition();
    return phoneStore.subscribe(reportChangedPosition);
  },
};
