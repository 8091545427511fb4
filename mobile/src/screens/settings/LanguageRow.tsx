import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageGrid } from '@/components/LanguageGrid';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListRow } from '@/components/ui/ListRow';
import { selectLanguage } from '@/i18n';
import { APP_LANGUAGES, LANGUAGE_NAMES, type AppLanguage } from '@/i18n/languages';
import { usePreferencesStore } from '@/stores/preferences';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const language = usePreferencesStore((preferences) => preferences.language);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function changeLanguage(newLanguage: AppLanguage): void {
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
        <LanguageGrid languages={APP_LANGUAGES} onSelect={changeLanguage} />
      </BottomSheet>
    </>
  );
}
