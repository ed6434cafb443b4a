import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { RuntimeContext } from './runtime/runtime-context';
import { useStartedRuntime } from './runtime/use-started-runtime';
import type { AppServices } from './services/app-services';
import { FONT_ASSETS } from './ui/theme/fonts';
import { ThemeProvider } from './ui/theme/ThemeProvider';

interface AppRootProps {
  services: AppServices;
  routes: ComponentProps<typeof ExpoRoot>['context'];
  /** Replaces the link that launched the app. */
  initialUrl?: string;
}

export function AppRoot({ services, routes, initialUrl }: AppRootProps): ReactNode {
  const runtime = useStartedRuntime(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = runtime !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <ThemeProvider>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <ExpoRoot context={routes} location={initialUrl} />
            </KeyboardProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
