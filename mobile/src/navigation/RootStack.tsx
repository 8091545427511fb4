import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, type PropsWithChildren, type ReactNode } from 'react';

import { COLORS, ColorSchemeContext } from '@/theme';

import type { RootParamList } from './types';

const { Navigator, Screen } = createNativeStackNavigator<RootParamList>();
export const StackScreen = Screen;

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.dark.page } },
};

interface RootStackProps extends PropsWithChildren {
  initialState?: InitialState;
  linking?: LinkingOptions<RootParamList>;
}

export function RootStack({ children, ...containerProps }: RootStackProps): ReactNode {
  return (
    <NavigationContainer {...containerProps} theme={NAVIGATION_THEMES[use(ColorSchemeContext)]}>
      <Navigator screenOptions={{ headerShown: false }}>{children}</Navigator>
    </NavigationContainer>
  );
}
