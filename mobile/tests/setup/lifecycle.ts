import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { initializeI18n } from '@/i18n';
import { useChatStore } from '@/stores/chat';
import { useOnboardingStore } from '@/stores/onboarding';
import { usePreferencesStore } from '@/stores/preferences';

import { moveToNewRegion } from '../support/accounts';
import { network } from '../support/network';

configure({ asyncUtilTimeout: 20_000 });

// Responses from the real server arrive at any time, so their updates cannot be wrapped in act.
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act')) logError(message, ...details);
};

beforeEach(async () => {
  network.resetState();
  moveToNewRegion();
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useOnboardingStore.setState(useOnboardingStore.getInitialState());
  useChatStore.setState(useChatStore.getInitialState());
  await AsyncStorage.clear();
  await initializeI18n('en');
});
