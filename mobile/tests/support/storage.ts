import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

/** Returns every key and value in AsyncStorage as one string. */
export async function dumpStorage() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join('\n');
}

export function waitUntilStored(text: string) {
  return waitFor(async () => expect(await dumpStorage()).toContain(text));
}
