import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { App } from './src/App';
import { createNativeServices } from './src/services/native/create-native-services';

const apiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const nativeServices = createNativeServices(apiUrl);

function GarbiApp(): ReactNode {
  return <App services={nativeServices} />;
}

registerRootComponent(GarbiApp);
