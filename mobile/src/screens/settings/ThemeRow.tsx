import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { RadioChips } from '@/components/ui/Chip';
import { Stack } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { getKeys } from '@/lib/collections';
import { usePreferencesStore, type ThemeMode } from '@/stores/preferences';

const THEME_ICONS = { system: 'smartphone', light: 'sun', dark: 'moon' } as const;

export function ThemeRow(): ReactNode {
  const { t } = useTranslation();
  const themeMode = usePreferencesStore((preferences) => preferences.themeMode);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = getKeys(THEME_ICONS).map((value) => ({
    value,
    label: t(`settings.themes.${value}`),
    icon: THEME_ICONS[value],
  }));

  function changeThemeMode(newMode: ThemeMode): void {
    setIsSheetVisible(false);
    usePreferencesStore.setState({ themeMode: newMode });
  }

  return (
    <>
      <ListRow
        icon="moon"
        tone="purple"
        title={t('settings.theme')}
        subtitle={t(`settings.themes.${themeMode}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('settings.theme')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Stack gap="sm" role="radiogroup">
          <RadioChips options={options} value={themeMode} onChange={changeThemeMode} />
        </Stack>
      </BottomSheet>
    </>
  );
}
