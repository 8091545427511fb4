import { changeLanguage } from 'i18next';

import type { Language } from '@/api/schema';
import { isRightToLeft } from '@/i18n/catalogs';
import { applyLayoutDirection } from '@/i18n/layout-direction';
import { useServices } from '@/providers/services-context';
import { usePreferencesStore } from '@/stores/preferences';

export function useSelectLanguage(): (language: Language) => Promise<void> {
  const { layoutDirection } = useServices();
  return async function selectLanguage(language) {
    // The preference must be stored before a change of direction reloads the app.
    await usePreferencesStore.setState({ language });
    await changeLanguage(language);
    await applyLayoutDirection(layoutDirection, isRightToLeft(language));
  };
}
