import { zodResolver } from '@hookform/resolvers/zod';
import { t as translate } from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { FormField } from '@/components/ui/FormField';
import { ListRow } from '@/components/ui/ListRow';
import { TextField } from '@/components/ui/TextField';
import { createTextSchema } from '@/lib/field-schemas';
import { LIMITS } from '@/lib/limits';
import type { ScreenProps } from '@/navigation/types';
import { useOnboardingStore } from '@/stores/onboarding';

import { OnboardingStep } from './OnboardingStep';

const nameSchema = z.object({
  displayName: createTextSchema(LIMITS.nameLength),
  hasAcceptedTerms: z.boolean().refine(Boolean, { error: () => translate('validation.consent') }),
});

export function NameScreen({ navigation }: ScreenProps<'Name'>): ReactNode {
  const { t } = useTranslation();
  const savedName = useOnboardingStore((answers) => answers.displayName);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { displayName: savedName ?? '', hasAcceptedTerms: savedName !== null },
  });

  const saveName = handleSubmit(({ displayName }) => {
    useOnboardingStore.setState({ displayName });
    navigation.navigate('Location');
  });

  return (
    <OnboardingStep
      icon="user"
      title={t('onboarding.nameTitle')}
      footer={<Button label={t('common.continue')} onPress={saveName} />}
    >
      <FormField control={control} name="displayName">
        {(input) => (
          <TextField
            {...input}
            label={t('onboarding.nameLabel')}
            autoComplete="name"
            autoCapitalize="words"
          />
        )}
      </FormField>
      <FormField control={control} name="hasAcceptedTerms">
        {(input) => <Checkbox {...input} label={t('onboarding.consent')} />}
      </FormField>
      <Card>
        <ListRow
          icon="shield"
          tone="green"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </Card>
    </OnboardingStep>
  );
}
