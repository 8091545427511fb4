import type { AppLanguage } from './languages';

export const CATALOG_LOADERS: Record<AppLanguage, () => object> = {
  en: () => ({ ...require('./locales/en.json'), ...require('./pending/map.json') }),
  hi: () => ({ ...require('./locales/hi.json'), ...require('./pending/map.json') }),
  ta: () => ({ ...require('./locales/ta.json'), ...require('./pending/map.json') }),
};
