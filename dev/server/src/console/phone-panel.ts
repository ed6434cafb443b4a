import { DEFAULT_PHONE_POSITION, type PhoneSettings } from '../phone/phone-state';
import { buildSettingRows, type ConsolePanel, type SettingOptions } from './console-panel';

const PHONE_OPTIONS: SettingOptions<PhoneSettings> = {
  Network: { Online: { isOnline: true }, Offline: { isOnline: false } },
  'Map tiles': { Load: { areTilesAvailable: true }, Fail: { areTilesAvailable: false } },
  Position: {
    'At the motorbike': { manualPosition: null },
    'Far away': { manualPosition: DEFAULT_PHONE_POSITION },
  },
  GPS: { Fix: { hasPositionFix: true }, 'No fix': { hasPositionFix: false } },
  Location: {
    Allow: { locationPermission: 'granted' },
    Ask: { locationPermission: 'undetermined' },
    Deny: { locationPermission: 'denied' },
    Block: { locationPermission: 'blocked' },
    Coarse: { locationPermission: 'approximate' },
    Off: { locationPermission: 'services_off' },
  },
  Notifications: {
    Allow: { notificationPermission: 'granted' },
    Ask: { notificationPermission: 'undetermined' },
    Deny: { notificationPermission: 'denied' },
    Block: { notificationPermission: 'blocked' },
  },
  Camera: {
    Allow: { cameraPermission: 'granted' },
    Ask: { cameraPermission: 'undetermined' },
    Deny: { cameraPermission: 'denied' },
    Block: { cameraPermission: 'blocked' },
  },
};

export function buildPhonePanel(settings: PhoneSettings): ConsolePanel {
  return { title: 'Phone', rows: buildSettingRows('/dev/phone', settings, PHONE_OPTIONS) };
}
