import {
  DEFAULT_PHONE_POSITION,
  DEFAULT_PHONE_SETTINGS,
  phoneStateSchema,
  type PhoneState,
} from '@garbi/dev-server/phone/phone-state';
import axios from 'axios';
import { createStore } from 'zustand';
import { API_URL } from './api-url';

const SYNC_INTERVAL_MS = 500;
const PHONE_URL = `${API_URL}/dev/phone`;

type PermissionName = 'locationPermission' | 'notificationPermission' | 'cameraPermission';

/** The phone's position, network state and permissions, as set in the development console. */
export const phoneStore = createStore<PhoneState>(() => ({
  ...DEFAULT_PHONE_SETTINGS,
  position: DEFAULT_PHONE_POSITION,
}));

export async function syncPhoneState(): Promise<void> {
  // While the API restarts, the phone keeps its last state.
  const response = await axios.get(PHONE_URL).catch(() => null);
  if (response) phoneStore.setState(phoneStateSchema.parse(response.data));
}

export async function startPhoneSync(): Promise<void> {
  await syncPhoneState();
  setInterval(() => void syncPhoneState(), SYNC_INTERVAL_MS);
}

/** Stands in for the system prompt, which the rider accepts. */
export async function requestPermission<Name extends PermissionName>(name: Name): Promise<PhoneState[Name]> {
  if (phoneStore.getState()[name] === 'undetermined') await axios.patch(PHONE_URL, { [name]: 'granted' });
  await syncPhoneState();
  return phoneStore.getState()[name];
}
