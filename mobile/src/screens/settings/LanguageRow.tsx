import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/schema';
import { LanguageGrid } from '@/components/LanguageGrid';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useSelectLanguage } from '@/hooks/use-select-language';
import { LANGUAGES, LANGUAGE_NAMES } from '@/i18n/languages';
import { usePreferencesStore } from '@/stores/preferences';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const selectLanguage = useSelectLanguage();
  const language = usePreferencesStore((preferences) => preferences.language);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function changeLanguage(newLanguage: Language): void {
    setIsSheetVisible(false);
    void selectLanguage(newLanguage);
  }

  return (
    <>
      <ListRow
        icon="globe"
        title={t('settings.language')}
        subtitle={LANGUAGE_NAMES[language].nativeName}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('onboarding.languageTitle')}
        onClose={() => setIsSheetVisible(false)}
      >
        <LanguageGrid languages={LANGUAGES} onSelect={changeLanguage} />
      </BottomSheet>
    </>
  );
}
