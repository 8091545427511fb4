import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export interface TokenStorage {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

const TOKEN_KEY = 'session-token';
// The iOS keychain outlives an uninstall. Without this row, its token is an earlier installation's.
const INSTALLATION_KEY = 'has-written-token';

export const secureTokenStorage: TokenStorage = {
  async readToken() {
    if (!(await AsyncStorage.getItem(INSTALLATION_KEY))) return null;
    return SecureStore.getItemAsync(TOKEN_KEY);
  },
  async writeToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
  },
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
