import type { Language } from '@/api/schema';

const CATALOG_LOADERS: Record<Language, () => object> = {
  as: () => require('./locales/as.json'),
  bn: () => require('./locales/bn.json'),
  brx: () => require('./locales/brx.json'),
  doi: () => require('./locales/doi.json'),
  en: () => require('./locales/en.json'),
  gu: () => require('./locales/gu.json'),
  hi: () => require('./locales/hi.json'),
  kn: () => require('./locales/kn.json'),
  kok: () => require('./locales/kok.json'),
  ks: () => require('./locales/ks.json'),
  mai: () => require('./locales/mai.json'),
  ml: () => require('./locales/ml.json'),
  mni: () => require('./locales/mni.json'),
  mr: () => require('./locales/mr.json'),
  ne: () => require('./locales/ne.json'),
  or: () => require('./locales/or.json'),
  pa: () => require('./locales/pa.json'),
  sat: () => require('./locales/sat.json'),
  sd: () => require('./locales/sd.json'),
  ta: () => require('./locales/ta.json'),
  te: () => require('./locales/te.json'),
  ur: () => require('./locales/ur.json'),
};

const RIGHT_TO_LEFT_LANGUAGES = ['ks', 'ur'];
const RIGHT_TO_LEFT_MARK = '\u200f';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

export function isRightToLeft(language: string): boolean {
  return RIGHT_TO_LEFT_LANGUAGES.includes(language);
}

/**
 * Makes a text right-to-left even if it starts with a placeholder, and isolates each placeholder,
 * so that an amount, a time or a Latin name keeps its own order.
 */
function addDirectionMarks(text: string): string {
  return (
    RIGHT_TO_LEFT_MARK +
    text.replace(/{{\w+}}/g, `${FIRST_STRONG_ISOLATE}$&${POP_DIRECTIONAL_ISOLATE}`)
  );
}

export function loadCatalog(language: Language): object {
  const catalog = CATALOG_LOADERS[language]();
  if (!isRightToLeft(language)) return catalog;
  return JSON.parse(JSON.stringify(catalog), (_, value: unknown) =>
    typeof value === 'string' ? addDirectionMarks(value) : value,
  );
}
