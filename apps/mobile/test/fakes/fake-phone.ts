import { AxiosError } from 'axios';
import { createRuntime } from '../../src/runtime/create-runtime';
import type { AppServices } from '../../src/services/app-services';
import { createNodeHttpClient } from '../support/node-http-client';
import { FakeDevice } from './fake-device';
import { FakeImagePicker } from './fake-image-picker';
import { FakeLocationProvider } from './fake-location-provider';
import { FakeNetworkMonitor } from './fake-network-monitor';
import { FakeNotifier } from './fake-notifier';
import { FakeSessionStore } from './fake-session-store';
import { FakeStorage } from './fake-storage';
import { FakeMandateWebView } from './FakeMandateWebView';
import { FakeMapView } from './FakeMapView';

/** A phone whose hardware and system services are fakes. Its HTTP requests are real. */
export class FakePhone implements AppServices {
  httpClient;
  device = new FakeDevice();
  storage = new FakeStorage();
  sessionStore = new FakeSessionStore();
  networkMonitor = new FakeNetworkMonitor();
  locationProvider = new FakeLocationProvider();
  notifier = new FakeNotifier();
  imagePicker = new FakeImagePicker();
  MapView: AppServices['MapView'] = FakeMapView;
  MandateWebView = FakeMandateWebView;

  /** Each request that left the phone, as "POST /reservations". */
  sentRequests: string[] = [];

  constructor(apiUrl: string) {
    this.httpClient = createNodeHttpClient(apiUrl);
    this.httpClient.interceptors.request.use((request) => {
      if (!this.networkMonitor.isOnline)
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
      this.sentRequests.push(`${request.method?.toUpperCase()} ${request.url}`);
      return request;
    });
  }

  /** Stores what an earlier sign-in on this phone would have stored. */
  async storeSession(sessionToken: string) {
    const { session } = await createRuntime(this);
    await session.signIn(sessionToken);
  }
}
