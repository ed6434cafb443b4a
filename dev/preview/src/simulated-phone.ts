import {
  DEFAULT_PHONE_POSITION,
  DEFAULT_PHONE_SETTINGS,
  phoneStateSchema,
  type PhoneState,
} from '@garbi/dev-server/phone/phone-state';
import { focusManager } from '@tanstack/react-query';
import axios from 'axios';
import { createStore } from 'zustand';
import { API_URL } from './api-url';

const SYNC_INTERVAL_MS = 500;
const PHONE_URL = `${API_URL}/dev/phone`;

const PERMISSION_NAMES = ['locationPermission', 'notificationPermission', 'cameraPermission'] as const;
type PermissionName = (typeof PERMISSION_NAMES)[number];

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

/** On a phone, changing a permission means leaving the app and returning to it. */
function refocusAfterPermissionChange(state: PhoneState, previousState: PhoneState): void {
  if (PERMISSION_NAMES.some((name) => state[name] !== previousState[name])) focusManager.onFocus();
}

export async function startPhoneSync(): Promise<void> {
  phoneStore.subscribe(refocusAfterPermissionChange);
  await syncPhoneState();
  setInterval(() => void syncPhoneState(), SYNC_INTERVAL_MS);
}

/** Stands in for the system prompt, which the rider accepts. */
export async function requestPermission<Name extends PermissionName>(name: Name): Promise<PhoneState[Name]> {
  if (phoneStore.getState()[name] === 'undetermined') await axios.patch(PHONE_URL, { [name]: 'granted' });
  await syncPhoneState();
  return phoneStore.getState()[name];
}
