import { setNotificationChannelAsync } from 'expo-notifications';

import appConfig from '../../../app.json';
import { pushService } from '../push';

// Before Android 13, the permission is granted without a request.
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  getDevicePushTokenAsync: async () => ({ data: 'token' }),
  getPermissionsAsync: async () => ({ granted: true }),
  setNotificationChannelAsync: jest.fn(),
}));

it("creates FCM's default channel when it returns a token", async () => {
  await pushService.getDeviceToken();

  const [[defaultChannel]] = jest.mocked(setNotificationChannelAsync).mock.calls;
  expect(appConfig.expo.plugins).toContainEqual([
    'expo-notifications',
    expect.objectContaining({ defaultChannel }),
  ]);
});
