import { isDeepStrictEqual } from 'node:util';
import { DEFAULT_PHONE_POSITION, phoneSettingsSchema, type PhoneSettings } from '../phone/phone-state';
import type { ConsolePanel, ConsoleRow } from './console-panel';

export function buildPhonePanel(settings: PhoneSettings): ConsolePanel {
  function buildRow(
    label: string,
    settingName: keyof PhoneSettings,
    valuesByLabel: Record<string, unknown>,
  ): ConsoleRow {
    return {
      label,
      actions: Object.entries(valuesByLabel).map(([valueLabel, value]) => ({
        label: valueLabel,
        method: 'PATCH',
        path: '/dev/phone',
        body: { [settingName]: value },
        isCurrent: isDeepStrictEqual(settings[settingName], value),
      })),
    };
  }

  function buildPermissionRow(
    label: string,
    settingName: `${'location' | 'notification' | 'camera'}Permission`,
  ): ConsoleRow {
    const statuses = phoneSettingsSchema.shape[settingName].options;
    return buildRow(label, settingName, Object.fromEntries(statuses.map((status) => [status, status])));
  }

  return {
    title: 'Phone',
    rows: [
      buildRow('Network', 'isOnline', { Online: true, Offline: false }),
      buildRow('Position', 'manualPosition', {
        'At the motorbike': null,
        'In Sant Pere': DEFAULT_PHONE_POSITION,
      }),
      buildRow('GPS', 'hasPositionFix', { Fix: true, 'No fix': false }),
      buildRow('Map tiles', 'areTilesAvailable', { Load: true, Fail: false }),
      buildPermissionRow('Location', 'locationPermission'),
      buildPermissionRow('Notifications', 'notificationPermission'),
      buildPermissionRow('Camera', 'cameraPermission'),
    ],
  };
}
