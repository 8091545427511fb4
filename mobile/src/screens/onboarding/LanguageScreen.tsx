import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Brand } from '@/components/Brand';
import { LanguageGrid } from '@/components/LanguageGrid';
import { ScrollBody } from '@/components/ScrollBody';
import { Button } from '@/components/ui/Button';
import { PageHeading } from '@/components/ui/Headings';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useSelectLanguage } from '@/hooks/use-select-language';
import { LANGUAGES } from '@/i18n/languages';
import type { ScreenProps } from '@/navigation/types';

const INDIAN_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');
// Not translated: it is for users who cannot read the selected language.
const CONTINUE_IN_ENGLISH = 'Continue in English';

export function LanguageScreen({ navigation }: ScreenProps<'Language'>): ReactNode {
  const { t, i18n } = useTranslation();
  const selectLanguage = useSelectLanguage();
  const isEnglish = i18n.language === 'en';

  async function continueInEnglish(): Promise<void> {
    await selectLanguage('en');
    navigation.navigate('Phone');
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollBody
        footer={
          <>
            {!isEnglish && (
              <Button label={t('common.continue')} onPress={() => navigation.navigate('Phone')} />
            )}
            <Button
              variant={isEnglish ? 'primary' : 'ghost'}
              label={CONTINUE_IN_ENGLISH}
              onPress={continueInEnglish}
            />
          </>
        }
      >
        <Stack gap="xs">
          <Brand />
          <Text color="muted">{t('onboarding.tagline')}</Text>
        </Stack>
        <PageHeading title={t('onboarding.languageTitle')} />
        <LanguageGrid languages={INDIAN_LANGUAGES} onSelect={selectLanguage} />
      </ScrollBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
