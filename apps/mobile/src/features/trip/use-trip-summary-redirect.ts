import { idSchema } from '@garbi/shared';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useRiderStatus } from '../../api/me';
import { navigateToStage } from '../../navigation/navigate';
import { useRiderValue, type RiderValueDefinition } from '../../runtime/use-rider-value';
import { useDestination } from '../search/use-destination';

const DEFAULT_POLL_INTERVAL_MS = 4000;

/** The started trip whose summary the rider has not seen yet. */
const TRACKED_TRIP_ID: RiderValueDefinition<string | null> = {
  key: 'trackedTripId',
  schema: idSchema.nullable(),
  defaultValue: null,
};

/** Polls a started trip and opens its summary once when it ends, whoever ended it and even if the app was closed. */
export function useTripSummaryRedirect(pollIntervalMs = DEFAULT_POLL_INTERVAL_MS): void {
  const [trackedTripId, updateTrackedTripId] = useRiderValue(TRACKED_TRIP_ID);
  const trip = useRiderStatus(trackedTripId ? pollIntervalMs : undefined).data?.trip;
  const { setDestination } = useDestination();
  const isFocused = useIsFocused();
  const startedTripId = trip?.startAt ? trip.id : null;
  const endedTripId = trip === null ? trackedTripId : null;

  useEffect(() => {
    if (startedTripId) updateTrackedTripId(() => startedTripId);
  }, [startedTripId, updateTrackedTripId]);

  useEffect(() => {
    if (!endedTripId || !isFocused) return;
    updateTrackedTripId(() => null);
    setDestination(null);
    void notificationAsync(NotificationFeedbackType.Success);
    navigateToStage(`/trips/${endedTripId}`);
  }, [endedTripId, isFocused, updateTrackedTripId, setDestination]);
}
