import { useEffect } from 'react';

import { usePreferencesStore } from '@/stores/preferences';

import { useIsOnline } from './use-is-online';
import { useCurrentUser, useUpdateUser } from './use-user';

/** Sends the phone's language to the server, which renders notifications in it. */
export function useLanguageSync(): void {
  const language = usePreferencesStore((preferences) => preferences.language);
  const serverLanguage = useCurrentUser().language;
  const isOnline = useIsOnline();
  const { mutate: updateUser } = useUpdateUser();

  useEffect(() => {
    if (isOnline && language !== serverLanguage) updateUser({ language });
  }, [isOnline, language, serverLanguage, updateUser]);
}
