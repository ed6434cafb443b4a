import { isWithinStartDistance, type Position, type Reservation } from '@garbi/shared';
import { useMutation, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../../runtime/runtime-context';
import { useLocationPermission } from '../../runtime/use-permission';
import { locateRider } from './locate-rider';

export type StartCheckResult = 'passed' | 'no_permission' | 'no_position' | 'too_far';

function getStartPositionKey(reservation: Reservation): string[] {
  return ['start-position', reservation.id];
}

/** Returns the position that passed the check. It stays in memory, so a restart repeats the check. */
export function getStartPosition(queryClient: QueryClient, reservation: Reservation): Position | undefined {
  return queryClient.getQueryData<Position>(getStartPositionKey(reservation));
}

/** Checks that the phone is near enough to the car park of `reservation` to start the trip. */
export function useStartCheck(reservation: Reservation): UseMutationResult<StartCheckResult, Error, void> {
  const { services, queryClient } = useRuntime();
  const { status, requestPermission } = useLocationPermission();

  async function checkPosition(): Promise<StartCheckResult> {
    const permission = status === 'granted' ? status : await requestPermission();
    if (permission !== 'granted') return 'no_permission';

    const position = await locateRider(services.locationProvider);
    if (!position) return 'no_position';
    if (!isWithinStartDistance(position, reservation.carPark)) return 'too_far';

    queryClient.setQueryData(getStartPositionKey(reservation), position);
    return 'passed';
  }

  return useMutation({ mutationFn: checkPosition });
}
