import { placeSchema, type Place } from '@garbi/shared';
import { useCallback } from 'react';
import { useRiderValue, type RiderValueDefinition } from '../../runtime/use-rider-value';

const DESTINATION: RiderValueDefinition<Place | null> = {
  key: 'destination',
  schema: placeSchema.nullable(),
  defaultValue: null,
};

interface DestinationState {
  destination: Place | null;
  setDestination: (destination: Place | null) => void;
}

/** The place that the rider chose in Search for the current or next trip. */
export function useDestination(): DestinationState {
  const [destination, updateDestination] = useRiderValue(DESTINATION);
  const setDestination = useCallback(
    (place: Place | null) => updateDestination(() => place),
    [updateDestination],
  );
  return { destination, setDestination };
}
