import AsyncStorage from '@react-native-async-storage/async-storage';

import { secureTokenStorage } from '../token-storage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
  };
});

it('reads the token that it has written', async () => {
  await secureTokenStorage.writeToken('token');
  expect(await secureTokenStorage.readToken()).toBe('token');
});

it('ignores the token of an earlier installation', async () => {
  await secureTokenStorage.writeToken('token');

  await AsyncStorage.clear();

  expect(await secureTokenStorage.readToken()).toBeNull();
});
