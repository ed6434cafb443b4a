import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsSignedIn } from '../runtime/use-is-signed-in';
import { Snackbar } from '../ui/Snackbar';
import { useColors, useIsDarkTheme } from '../ui/theme/use-colors';

export function RootNavigator(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const { background } = useColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(rider)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
      <Snackbar />
    </ThemeProvider>
  );
}
