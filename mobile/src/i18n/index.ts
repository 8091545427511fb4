// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/hi.js';
import '@formatjs/intl-pluralrules/locale-data/ta.js';

import { changeLanguage, use as registerPlugin, type BackendModule } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { usePreferencesStore } from '@/stores/preferences';

import { CATALOG_LOADERS } from './catalogs';
import type { AppLanguage } from './languages';

const bundledCatalogBackend: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (language, _namespace, callback) =>
    callback(null, CATALOG_LOADERS[language as AppLanguage]()),
};

export async function initializeI18n(language: AppLanguage): Promise<void> {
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

export async function selectLanguage(language: AppLanguage): Promise<void> {
  usePreferencesStore.setState({ language });
  await changeLanguage(language);
}
