import { getLocales } from 'expo-localization';

import type { Language } from '@/api/schema';
import { getKeys } from '@/lib/collections';

interface LanguageNames {
  nativeName: string;
  englishName: string;
}

export const LANGUAGE_NAMES: Record<Language, LanguageNames> = {
  hi: { nativeName: 'हिन्दी', englishName: 'Hindi' },
  bn: { nativeName: 'বাংলা', englishName: 'Bengali' },
  mr: { nativeName: 'मराठी', englishName: 'Marathi' },
  te: { nativeName: 'తెలుగు', englishName: 'Telugu' },
  ta: { nativeName: 'தமிழ்', englishName: 'Tamil' },
  gu: { nativeName: 'ગુજરાતી', englishName: 'Gujarati' },
  ur: { nativeName: 'اردو', englishName: 'Urdu' },
  kn: { nativeName: 'ಕನ್ನಡ', englishName: 'Kannada' },
  or: { nativeName: 'ଓଡ଼ିଆ', englishName: 'Odia' },
  ml: { nativeName: 'മലയാളം', englishName: 'Malayalam' },
  pa: { nativeName: 'ਪੰਜਾਬੀ', englishName: 'Punjabi' },
  as: { nativeName: 'অসমীয়া', englishName: 'Assamese' },
  mai: { nativeName: 'मैथिली', englishName: 'Maithili' },
  sat: { nativeName: 'ᱥᱟᱱᱛᱟᱲᱤ', englishName: 'Santali' },
  ks: { nativeName: 'کٲشُر', englishName: 'Kashmiri' },
  ne: { nativeName: 'नेपाली', englishName: 'Nepali' },
  sd: { nativeName: 'सिन्धी', englishName: 'Sindhi' },
  doi: { nativeName: 'डोगरी', englishName: 'Dogri' },
  kok: { nativeName: 'कोंकणी', englishName: 'Konkani' },
  mni: { nativeName: 'মৈতৈলোন্', englishName: 'Manipuri' },
  brx: { nativeName: 'बरʼ', englishName: 'Bodo' },
  en: { nativeName: 'English', englishName: 'English' },
};

export const LANGUAGES = getKeys(LANGUAGE_NAMES);

export function getDeviceLanguage(): Language {
  const deviceLanguageCode = getLocales()[0]?.languageCode;
  return LANGUAGES.find((language) => language === deviceLanguageCode) ?? 'en';
}
