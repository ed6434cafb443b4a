import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import type { AppServices } from '../app-services';
import { createMapView } from './create-map-view';
import { nativeDevice } from './device';
import { nativeImagePicker } from './image-picker';
import { nativeLocationProvider } from './location-provider';
import { NativeMandateWebView } from './NativeMandateWebView';
import { createNetworkMonitor } from './network-monitor';
import { createNotifier } from './notifier';
import { nativeSessionStore } from './session-store';

export function createNativeServices(apiUrl: string): AppServices {
  return {
    httpClient: axios.create({ baseURL: apiUrl }),
    device: nativeDevice,
    storage: AsyncStorage,
    sessionStore: nativeSessionStore,
    networkMonitor: createNetworkMonitor(apiUrl),
    locationProvider: nativeLocationProvider,
    notifier: createNotifier(),
    imagePicker: nativeImagePicker,
    MapView: createMapView(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
    MandateWebView: NativeMandateWebView,
  };
}
