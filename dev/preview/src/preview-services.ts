import type { AppServices } from '@garbi/mobile/services/app-services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios, { AxiosError } from 'axios';
import { API_URL } from './api-url';
import { PreviewMapView } from './map/PreviewMapView';
import { previewDevice } from './preview-device';
import { previewImagePicker } from './preview-image-picker';
import { previewLocationProvider } from './preview-location-provider';
import { previewNotifier } from './preview-notifier';
import { PreviewMandateWebView } from './PreviewMandateWebView';
import { phoneStore } from './simulated-phone';

const SESSION_TOKEN_KEY = 'preview.sessionToken';

const httpClient = axios.create({ baseURL: API_URL });
httpClient.interceptors.request.use((request) => {
  if (!phoneStore.getState().isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
  return request;
});

export const previewServices: AppServices = {
  httpClient,
  device: previewDevice,
  storage: AsyncStorage,
  sessionStore: {
    readToken: () => AsyncStorage.getItem(SESSION_TOKEN_KEY),
    writeToken: (sessionToken) => AsyncStorage.setItem(SESSION_TOKEN_KEY, sessionToken),
    deleteToken: () => AsyncStorage.removeItem(SESSION_TOKEN_KEY),
  },
  networkMonitor: {
    addListener(listener) {
      listener(phoneStore.getState().isOnline);
      return phoneStore.subscribe(({ isOnline }) => listener(isOnline));
    },
  },
  locationProvider: previewLocationProvider,
  notifier: previewNotifier,
  imagePicker: previewImagePicker,
  // `?no-map` shows a build that has no map access token.
  MapView: new URLSearchParams(location.search).has('no-map') ? null : PreviewMapView,
  MandateWebView: PreviewMandateWebView,
};
