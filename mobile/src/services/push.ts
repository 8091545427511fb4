import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { DeviceTokenRequest } from '@/api/schema';

/** `blocked` means that only the system settings can grant it. */
export type PushPermission = 'granted' | 'undetermined' | 'blocked';

export interface PushService {
  getPermission: () => Promise<PushPermission>;
  /** Shows the system's prompt unless the user has already answered it. */
  requestPermission: () => Promise<void>;
  /** Returns null without the permission. */
  getDeviceToken: () => Promise<DeviceTokenRequest | null>;
  /** Reports the data of each tapped push once, starting with the one that launched the app. */
  subscribeToTaps: (listener: (data: unknown) => void) => () => void;
  /** Removes the delivered pushes from the notification tray. */
  dismissPushes: () => Promise<void>;
}

/** FCM posts to this channel because app.json names it as `defaultChannel`. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync('default', {
    name: t('notifications.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const pushService: PushService = {
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'blocked';
  },

  async requestPermission() {
    // Android 13 shows the prompt only after a channel exists.
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },

  async getDeviceToken() {
    if (!(await Notifications.getPermissionsAsync()).granted) return null;
    // Before Android 13, the permission is granted without `requestPermission`.
    await createChannel();
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const { content, trigger } = response.notification.request;
      // On iOS, the custom keys of a push sent directly through APNs are in the trigger's payload.
      listener({ ...(trigger && 'payload' in trigger ? trigger.payload : {}), ...content.data });
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  dismissPushes: () => Notifications.dismissAllNotificationsAsync(),
};
