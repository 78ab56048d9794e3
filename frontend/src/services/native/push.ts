import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import { t } from '../../i18n';
import { logFailure } from '../logging';
import type { PushPermission, PushService } from '../types';

const ANDROID_CHANNEL_ID = 'default';

const targetSchema = z.object({ targetType: z.enum(['session', 'pass', 'order', 'news']), targetId: z.string() });

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

/** Android 13 and later show the permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: t('notifications.channelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** Android 13 and later report 'denied' before the first prompt too, so `canAskAgain` tells the two apart. */
function convertPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === Notifications.PermissionStatus.GRANTED) {
    return 'granted';
  }
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export const nativePush: PushService = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',

  async getPermission() {
    await createAndroidChannel();
    return convertPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await createAndroidChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  async getToken() {
    try {
      return z.string().parse((await Notifications.getDevicePushTokenAsync()).data);
    } catch (error) {
      // Expo Go on Android and phones without Google Play services have no token. Local reminders still work.
      logFailure('getDevicePushTokenAsync', error);
      return null;
    }
  },

  async schedule({ id, title, body, triggerTime, target }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { ...target }, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerTime,
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async listScheduledIds() {
    return (await Notifications.getAllScheduledNotificationsAsync()).map((request) => request.identifier);
  },

  dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const target = targetSchema.safeParse(response?.notification.request.content.data);
      if (target.success) {
        // Otherwise the next subscriber, after a sign-in or a sign-out, would open the same target again.
        Notifications.clearLastNotificationResponse();
        listener(target.data);
      }
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
