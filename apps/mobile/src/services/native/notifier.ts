import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier } from '../notifier';
import type { PermissionStatus } from '../permission-status';
import { toPermissionStatus } from './to-permission-status';

const APP_NAME = 'Garbí';
const CHANNEL_ID = 'reminders';
/** iOS truncates the date to whole seconds, and throws when the result is not in the future. */
const MIN_LEAD_TIME_MS = 2000;

/** Android 13 and later show the permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: APP_NAME,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<PermissionStatus> {
  return toPermissionStatus(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<PermissionStatus> {
  await createAndroidChannel();
  return toPermissionStatus(await Notifications.requestPermissionsAsync());
}

async function scheduleNotification(id: string, at: Date, text: string): Promise<void> {
  if ((await getPermission()) !== 'granted' || at.getTime() - Date.now() < MIN_LEAD_TIME_MS) return;
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title: APP_NAME, body: text, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
  });
}

async function cancelNotification(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

export function createNotifier(): Notifier {
  // Without a handler, a notification that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission,
    requestPermission,
    schedule: scheduleNotification,
    cancel: cancelNotification,
  };
}
