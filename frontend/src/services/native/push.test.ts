import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { NOW } from '../../../jest/builders';
import { takeConsoleMessages } from '../../../jest/consoleMessages';
import { nativePush } from './push';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const [[foregroundHandler]] = library.setNotificationHandler.mock.calls;
const target = { targetType: 'session', targetId: 'session-1' } as const;

function buildTapResponse(data: unknown) {
  return { notification: { request: { content: { data } } } };
}

test('a notification is shown while the app is open', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('the status "%s" with canAskAgain=%s is "%s"', async (status, canAskAgain, expected) => {
  library.getPermissionsAsync.mockResolvedValueOnce({ status, canAskAgain, granted: status === 'granted' });

  expect(await nativePush.getPermission()).toBe(expected);
});

test('on Android the channel exists before the prompt', async () => {
  let channelIds;
  library.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelIds = library.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
    return { status: 'granted' };
  });

  await nativePush.requestPermission();

  expect(channelIds).toEqual(Platform.select({ ios: [], android: ['default'] }));
});

test('the token is the raw APNs or FCM token', async () => {
  library.getDevicePushTokenAsync.mockResolvedValueOnce({ type: Platform.OS, data: 'device-token' });

  expect(await nativePush.getToken()).toBe('device-token');
  expect(nativePush.platform).toBe(Platform.OS);
});

test('a phone without remote push has no token', async () => {
  library.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));

  expect(await nativePush.getToken()).toBeNull();
  expect(takeConsoleMessages()).toEqual([expect.stringContaining('SERVICE_NOT_AVAILABLE')]);
});

test('a reminder is scheduled under its id, with a date trigger and its target', async () => {
  await nativePush.schedule({ id: 'booking:1', title: 'Title', body: 'Body', triggerTime: NOW + 1_000, target });

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'booking:1',
    content: { title: 'Title', body: 'Body', data: target, sound: true },
    trigger: { type: 'date', date: NOW + 1_000, channelId: 'default' },
  });
});

test('scheduled reminders are listed by id', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValueOnce([{ identifier: 'booking:1' }]);

  expect(await nativePush.listScheduledIds()).toEqual(['booking:1']);
});

test('the tap that launched the app is reported and cleared', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(buildTapResponse(target));
  const listener = jest.fn();

  nativePush.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[target]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  [target, [[target]]],
  [{ targetType: 'tournament', targetId: '1' }, []],
  [null, []],
])('a tap with the data %j calls the listener with %j', (data, expectedCalls) => {
  const listener = jest.fn();
  nativePush.subscribeToTaps(listener);
  const [[emitResponse]] = library.addNotificationResponseReceivedListener.mock.calls;

  emitResponse(buildTapResponse(data));

  expect(listener.mock.calls).toEqual(expectedCalls);
});
