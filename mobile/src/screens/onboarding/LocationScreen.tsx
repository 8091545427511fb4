import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ErrorNotice } from '@/components/ErrorNotice';
import { AreaField } from '@/components/fields/AreaField';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { useCompleteOnboarding } from '@/hooks/use-user';
import { areaSchema } from '@/lib/field-schemas';
import { useOnboardingStore } from '@/stores/onboarding';
import { usePreferencesStore } from '@/stores/preferences';

import { OnboardingStep } from './OnboardingStep';

const locationSchema = z.object({ area: areaSchema });

export function LocationScreen(): ReactNode {
  const { t } = useTranslation();
  const { role, displayName } = useOnboardingStore();
  const language = usePreferencesStore((preferences) => preferences.language);
  const completeOnboarding = useCompleteOnboarding();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(locationSchema),
    defaultValues: { area: { areaLabel: '', location: null } },
  });
  if (!role || !displayName) return null;

  const finishOnboarding = handleSubmit(({ area }) =>
    completeOnboarding.mutate({ role, displayName, language, ...area, hasAcceptedTerms: true }),
  );

  return (
    <OnboardingStep
      title={t('onboarding.locationTitle')}
      subtitle={t(`roles.${role}.locationPurpose`)}
      footer={
        <>
          <ErrorNotice error={completeOnboarding.error} />
          <Button
            label={t('onboarding.finish')}
            isPending={completeOnboarding.isPending}
            onPress={finishOnboarding}
          />
        </>
      }
    >
      <FormField control={control} name="area">
        {(input) => <AreaField {...input} />}
      </FormField>
    </OnboardingStep>
  );
}
