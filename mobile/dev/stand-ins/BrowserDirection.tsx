import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { isRightToLeft } from '@/i18n/catalogs';
import { usePreferencesStore } from '@/stores/preferences';

/** react-native-web has no I18nManager, and takes the direction from the `dir` attribute. */
export function BrowserDirection({ children }: PropsWithChildren): ReactNode {
  const language = usePreferencesStore((preferences) => preferences.language);
  const attributes = { dir: isRightToLeft(language) ? 'rtl' : 'ltr' };
  // Modals render outside this view.
  useEffect(() => void Object.assign(document.documentElement, attributes, { lang: language }));
  return (
    <View {...attributes} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
