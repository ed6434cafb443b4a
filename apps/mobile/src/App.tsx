import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppRoot } from './AppRoot';
import type { AppServices } from './services/app-services';

// `AppRoot` hides the splash screen once the stored state is restored.
void SplashScreen.preventAutoHideAsync();

const routes = require.context('../app');

export function App({ services }: { services: AppServices }): ReactNode {
  return <AppRoot services={services} routes={routes} />;
}
