import 'expo-dev-client';
import { App } from '@garbi/mobile/App';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { devServices } from './src/dev-services';

function DevApp(): ReactNode {
  return <App services={devServices} />;
}

registerRootComponent(DevApp);
