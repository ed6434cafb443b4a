import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { navigateToMap, navigateToStage } from '../../../navigation/navigate';
import { useBackHandler } from '../../../navigation/use-back-handler';

interface PreRideProgress {
  isReservationOver: boolean;
  isUnlocked: boolean;
}

/** Stops back from reaching a reservation that is over, and opens the guide on an unlock, also a late one. */
export function usePreRideNavigation({ isReservationOver, isUnlocked }: PreRideProgress): void {
  const navigation = useNavigation();

  useBackHandler(isReservationOver, navigateToMap);
  useEffect(
    () => navigation.setOptions({ gestureEnabled: !isReservationOver }),
    [navigation, isReservationOver],
  );

  useEffect(() => {
    if (!isUnlocked) return;
    void notificationAsync(NotificationFeedbackType.Success);
    navigateToStage('/trip');
    router.push('/trip/guide');
  }, [isUnlocked]);
}
