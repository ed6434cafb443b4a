import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const FUTURE_DATE = new Date('2100-01-01T10:00:00Z');
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

beforeEach(() => {
  jest.clearAllMocks();
  notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
});

it('schedules the text under its identifier at the given date', async () => {
  await createNotifier().schedule('reminder', FUTURE_DATE, 'Held until 10:05');

  expect(notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [
      {
        identifier: 'reminder',
        content: { body: 'Held until 10:05' },
        trigger: { type: 'date', date: FUTURE_DATE },
      },
    ],
  ]);
});

it('schedules nothing without permission', async () => {
  notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: false,
  });

  await createNotifier().schedule('reminder', FUTURE_DATE, 'Held until 10:05');

  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('schedules nothing for a past date', async () => {
  await createNotifier().schedule('reminder', new Date(0), 'Held until 10:05');

  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('cancels a notification by its identifier', async () => {
  await createNotifier().cancel('reminder');

  expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder');
});

it('removes a delivered notification when it is cancelled', async () => {
  await createNotifier().cancel('reminder');

  expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith('reminder');
});

it('creates a channel for the permission prompt only on Android', async () => {
  notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);

  await createNotifier().requestPermission();

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});
