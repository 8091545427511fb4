import './plural-rules';

import { use as registerPlugin, type BackendModule } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/api/schema';

import { loadCatalog } from './catalogs';

const bundledCatalogBackend: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (language, _namespace, callback) => callback(null, loadCatalog(language as Language)),
};

export async function initializeI18n(language: Language): Promise<void> {
  await registerPlugin(bundledCatalogBackend)
    .use(initReactI18next)
    .init({
      lng: language,
      // Every catalog is complete, and a fallback language would be parsed at every start.
      fallbackLng: false,
      // React Native renders text and not HTML.
      interpolation: { escapeValue: false },
      react: { useSuspense: false },
    });
}
