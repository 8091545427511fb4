import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { DeviceTokenRequest } from '@/api/schema';

export interface PushService {
  /** Shows the system's prompt unless the user has already answered it. */
  requestPermission: () => Promise<void>;
  /** Returns null without the permission. */
  getDeviceToken: () => Promise<DeviceTokenRequest | null>;
}

export const pushService: PushService = {
  async requestPermission() {
    if (Platform.OS === 'android') {
      // Android 13 shows the prompt only after a channel exists.
      await Notifications.setNotificationChannelAsync('default', {
        name: t('notifications.title'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    await Notifications.requestPermissionsAsync();
  },
  async getDeviceToken() {
    if (!(await Notifications.getPermissionsAsync()).granted) return null;
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },
};
