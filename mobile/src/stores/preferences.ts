import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/api/schema';
import { getDeviceLanguage } from '@/i18n/languages';
import type { ColorScheme } from '@/theme';

export type ThemeMode = ColorScheme | 'system';

/** Settings of this phone. They outlive a sign-out. */
interface Preferences {
  language: Language;
  themeMode: ThemeMode;
}

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ language: getDeviceLanguage(), themeMode: 'system' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
