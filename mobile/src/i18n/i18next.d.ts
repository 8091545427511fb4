import type english from './locales/en.json';
import type map from './pending/map.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english & typeof map };
  }
}
