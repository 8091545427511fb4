import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/CrashBoundary';
import { ConfirmProvider } from '@/components/ui/ConfirmProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { initializeI18n } from '@/i18n';
import { isRightToLeft } from '@/i18n/catalogs';
import { applyLayoutDirection } from '@/i18n/layout-direction';
import { RootNavigator } from '@/navigation/RootNavigator';
import { AuthProvider } from '@/providers/AuthProvider';
import { QueryProvider } from '@/providers/QueryProvider';
import { ServicesContext } from '@/providers/services-context';
import { ThemeProvider } from '@/providers/ThemeProvider';
import type { Services } from '@/services/types';
import { useChatStore } from '@/stores/chat';
import { useOnboardingStore } from '@/stores/onboarding';
import { usePreferencesStore } from '@/stores/preferences';

void SplashScreen.preventAutoHideAsync();

interface StartupState {
  token: string | null;
}

async function loadStartupState(services: Services): Promise<StartupState> {
  const [token] = await Promise.all([
    // The keystore can become unreadable, for example after a restore. The user signs in again.
    services.tokenStorage.readToken().catch(() => null),
    usePreferencesStore.persist.rehydrate(),
    useOnboardingStore.persist.rehydrate(),
    useChatStore.persist.rehydrate(),
  ]);
  const { language } = usePreferencesStore.getState();
  await initializeI18n(language);
  // A phone's own direction can differ from the language's. A failure must not block the start.
  void applyLayoutDirection(services.layoutDirection, isRightToLeft(language));
  return { token };
}

export function App({ services }: { services: Services }): ReactNode {
  const [startupState, setStartupState] = useState<StartupState>();

  useEffect(() => {
    void loadStartupState(services).then(setStartupState).finally(SplashScreen.hide);
  }, [services]);

  if (!startupState) return null;
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <AuthProvider initialToken={startupState.token}>
              <ConfirmProvider>
                <QueryProvider>
                  <CrashBoundary>
                    <RootNavigator />
                  </CrashBoundary>
                </QueryProvider>
              </ConfirmProvider>
            </AuthProvider>
            <ToastHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
