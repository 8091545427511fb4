import type { Services } from '@/services/types';

import { useChatStore } from './chat';
import { useOnboardingStore } from './onboarding';
import { ACCOUNT_KEY_PREFIX, removeStorageKeys } from './storage-keys';

/** Removes everything about the account, so that the phone's next user sees none of it. */
export async function clearAccountData(services: Services): Promise<void> {
  useOnboardingStore.setState(useOnboardingStore.getInitialState());
  useChatStore.setState(useChatStore.getInitialState());
  await Promise.all([
    services.tokenStorage.deleteToken(),
    removeStorageKeys(ACCOUNT_KEY_PREFIX),
    services.files.clearFiles(),
    services.documentExport.deleteExports(),
    services.push.dismissPushes(),
  ]);
}
