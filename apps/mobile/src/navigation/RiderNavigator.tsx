import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useRiderStatus } from '../api/me';
import { useServiceConfig } from '../api/service-config';
import { useAccountLanguageSync } from '../features/auth/use-account-language-sync';
import { ReservationReminder } from '../features/reservation/ReservationReminder';

/** The signed-in screens. */
export function RiderNavigator(): ReactNode {
  // Observing both here refreshes them on foreground and reconnect, and caches them for offline use.
  useRiderStatus();
  useServiceConfig();
  useAccountLanguageSync();

  return (
    <>
      {/* From iOS 26 a swipe anywhere goes back by default, which competes with panning a map. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="search" options={{ animation: 'fade' }} />
        <Stack.Screen name="reservation" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="trip/index" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
      <ReservationReminder />
    </>
  );
}
