import { randomUUID } from 'expo-crypto';

import type { PushService } from '@/services/push';

/** Like a phone, it has no token until the app has asked for the permission. */
export function createFakePushService(token = randomUUID()): PushService {
  let isGranted = false;
  return {
    async requestPermission() {
      isGranted = true;
    },
    async getDeviceToken() {
      return isGranted ? { token, platform: 'android' } : null;
    },
  };
}
