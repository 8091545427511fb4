import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Language } from '@/api/schema';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { usePreferencesStore } from '@/stores/preferences';
import { SPACING } from '@/theme';

import { Row } from './ui/Layout';
import { Selectable } from './ui/Selectable';
import { Text } from './ui/Text';

interface LanguageGridProps {
  languages: readonly Language[];
  onSelect: (language: Language) => void;
}

export function LanguageGrid({ languages, onSelect }: LanguageGridProps): ReactNode {
  const selectedLanguage = usePreferencesStore((preferences) => preferences.language);
  return (
    <Row canWrap gap="md" align="stretch" role="radiogroup">
      {languages.map((language) => {
        const { nativeName, englishName } = LANGUAGE_NAMES[language];
        const isSelected = language === selectedLanguage;
        return (
          <Selectable
            key={language}
            role="radio"
            label={nativeName}
            isSelected={isSelected}
            onPress={() => onSelect(language)}
            style={styles.tile}
          >
            <Text variant="sectionTitle" color={isSelected ? 'onFill' : 'default'}>
              {nativeName}
            </Text>
            <Text variant="caption" color={isSelected ? 'onFill' : 'muted'}>
              {englishName}
            </Text>
          </Selectable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { width: '48%', paddingVertical: SPACING.md } });
