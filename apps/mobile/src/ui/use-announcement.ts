import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

function announceMessage(message: string): void {
  // Without `queue`, VoiceOver cuts off the first of two messages that appear together.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  else AccessibilityInfo.announceForAccessibility(message);
}

/** Has the screen reader say `message` when it appears or changes, unless another screen covers the caller's. */
export function useAnnouncement(message: string | undefined): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (message && isFocused) announceMessage(message);
  }, [message, isFocused]);
}
