import { DEV_PORTS } from '@garbi/dev-server/dev-ports';
import type { AppServices } from '@garbi/mobile/services/app-services';
import type { MandateWebViewProps } from '@garbi/mobile/services/mandate-web-view';
import { createNativeServices } from '@garbi/mobile/services/native/create-native-services';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { simulatePosition } from './simulate-position';

// The API runs on the computer from which the phone loaded this bundle.
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const nativeServices = createNativeServices(`http://${metroHost}:${DEV_PORTS.api}`);

/** The development API names itself `localhost`, which on a phone is the phone. */
function DevMandateWebView({ url, ...props }: MandateWebViewProps): ReactNode {
  return <nativeServices.MandateWebView {...props} url={url.replace('localhost', metroHost)} />;
}

export const devServices: AppServices = {
  ...nativeServices,
  locationProvider: simulatePosition(nativeServices.locationProvider, nativeServices.httpClient),
  MandateWebView: DevMandateWebView,
};
