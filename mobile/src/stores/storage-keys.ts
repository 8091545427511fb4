import AsyncStorage from '@react-native-async-storage/async-storage';

/** Every AsyncStorage key with this prefix is removed at sign-out. */
export const ACCOUNT_KEY_PREFIX = 'account/';

export async function listStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeStorageKeys(prefix: string): Promise<void> {
  await Promise.all((await listStorageKeys(prefix)).map((key) => AsyncStorage.removeItem(key)));
}
