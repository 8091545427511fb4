import { randomUUID } from 'expo-crypto';

import type { PushPermission, PushService } from '@/services/push';

export interface FakePushService extends PushService {
  /** Before the app starts, this is the tap that launches it. */
  tapPush: (data: unknown) => void;
}

/** Like a phone, it has no token until the app has asked and the user has given `answer`. */
export function createFakePushService(
  token = randomUUID(),
  answer: PushPermission = 'granted',
): FakePushService {
  let permission: PushPermission = 'undetermined';
  let tapListener: ((data: unknown) => void) | undefined;
  const unreportedTaps: unknown[] = [];
  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = answer;
    },
    getDeviceToken: async () => (permission === 'granted' ? { token, platform: 'android' } : null),
    subscribeToTaps(listener) {
      tapListener = listener;
      for (const data of unreportedTaps.splice(0)) listener(data);
      return () => {
        tapListener = undefined;
      };
    },
    dismissPushes: () => Promise.resolve(),
    tapPush(data) {
      if (tapListener) tapListener(data);
      else unreportedTaps.push(data);
    },
  };
}
