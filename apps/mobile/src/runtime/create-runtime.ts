import type { QueryClient } from '@tanstack/react-query';
import { ApiClient } from '../api/api-client';
import type { AppServices } from '../services/app-services';
import { RESERVATION_REMINDER_ID } from '../services/notifier';
import {
  loadPreferencesStore,
  loadRiderValuesStore,
  type PreferencesStore,
  type RiderValuesStore,
} from './persisted-stores';
import { createQueryClient } from './query-client';
import { QueryPersistence } from './query-persistence';
import { ServerClock } from './server-clock';
import { SessionManager } from './session-manager';

/** The objects that live as long as the app's process. */
export interface Runtime {
  services: AppServices;
  api: ApiClient;
  queryClient: QueryClient;
  queryPersistence: QueryPersistence;
  session: SessionManager;
  serverClock: ServerClock;
  preferences: PreferencesStore;
  riderValues: RiderValuesStore;
}

/** Restores the stored state. It sends no request, so the first screen renders without a network. */
export async function createRuntime(services: AppServices): Promise<Runtime> {
  const queryClient = createQueryClient();
  const queryPersistence = new QueryPersistence(queryClient, services.storage);
  const [preferences, riderValues] = await Promise.all([
    loadPreferencesStore(services.storage),
    loadRiderValuesStore(services.storage),
    queryPersistence.restoreCache(),
  ]);

  async function eraseRiderData(): Promise<void> {
    riderValues.setState({}, true);
    await Promise.all([
      queryPersistence.eraseCache(),
      services.notifier.cancel(RESERVATION_REMINDER_ID),
      services.imagePicker.deleteAllPhotos(),
      services.device.deleteSharedFiles(),
    ]);
  }

  const session = new SessionManager(services.sessionStore, preferences, eraseRiderData);
  await session.restoreSession();

  const api = new ApiClient(services.httpClient, session);
  const serverClock = new ServerClock(services.device, preferences);
  return { services, api, queryClient, queryPersistence, session, serverClock, preferences, riderValues };
}
