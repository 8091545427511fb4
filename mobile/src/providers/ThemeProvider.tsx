import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferencesStore } from '@/stores/preferences';
import { ColorSchemeContext } from '@/theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeMode = usePreferencesStore((preferences) => preferences.themeMode);
  const colorScheme = themeMode === 'system' ? systemScheme : themeMode;
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
