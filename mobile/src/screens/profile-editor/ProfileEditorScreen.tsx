import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProfileResponse } from '@/api/schema';
import { getCategoryOptions } from '@/components/category-icons';
import { ErrorNotice } from '@/components/ErrorNotice';
import { PayPeriodField, RupeesField } from '@/components/fields/PayFields';
import { ProfilePhotoField } from '@/components/fields/ProfilePhotoField';
import { ScheduleField } from '@/components/fields/ScheduleField';
import { SkillsField } from '@/components/fields/SkillsField';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Button } from '@/components/ui/Button';
import { MultipleChoiceField } from '@/components/ui/ChoiceFields';
import { FormField } from '@/components/ui/FormField';
import { StepperField } from '@/components/ui/StepperField';
import { showToast } from '@/components/ui/ToastHost';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useOwnProfile, useUpdateProfile } from '@/hooks/use-professionals';
import { useRequestPushPermission } from '@/hooks/use-push';
import { LANGUAGES } from '@/i18n/languages';
import { LIMITS } from '@/lib/limits';

import { convertProfileToValues, profileFormSchema } from './profile-form';
import { RadiusField } from './RadiusField';

export function ProfileEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useOwnProfile();
  return (
    <Screen title={t('profileEditor.title')}>
      <QueryView query={query}>{(profile) => <ProfileForm profile={profile} />}</QueryView>
    </Screen>
  );
}

function ProfileForm({ profile }: { profile: ProfileResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestPushPermission = useRequestPushPermission();
  const updateProfile = useUpdateProfile();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: convertProfileToValues(profile),
  });
  const categories = useWatch({ control, name: 'categories' });
  const disableGuard = useDiscardGuard(formState.isDirty);
  const languageOptions = LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }));

  const saveProfile = handleSubmit((request) =>
    updateProfile.mutate(request, {
      onSuccess() {
        disableGuard();
        showToast(t('common.saved'));
        requestPushPermission();
        navigation.goBack();
      },
    }),
  );

  return (
    <ScrollBody
      footer={
        <>
          <ErrorNotice error={updateProfile.error} fieldErrors={formState.errors} />
          <Button
            label={t('common.save')}
            isPending={updateProfile.isPending}
            onPress={saveProfile}
          />
        </>
      }
    >
      <ProfilePhotoField />
      <FormField control={control} name="categories">
        {(input) => (
          <MultipleChoiceField
            {...input}
            label={t('profileEditor.categories')}
            options={getCategoryOptions()}
          />
        )}
      </FormField>
      <FormField control={control} name="skills">
        {(input) => (
          <SkillsField {...input} label={t('profileEditor.skills')} categories={categories} />
        )}
      </FormField>
      <FormField control={control} name="radiusKm">
        {(input) => <RadiusField {...input} />}
      </FormField>
      <FormField control={control} name="experienceYears">
        {(input) => (
          <StepperField
            {...input}
            label={t('profile.experience')}
            range={LIMITS.experienceYears}
            valueText={t('duration.years', { count: input.value })}
          />
        )}
      </FormField>
      <FormField control={control} name="payPeriod">
        {(input) => <PayPeriodField {...input} />}
      </FormField>
      <FormField control={control} name="expectedPay">
        {(input) => <RupeesField {...input} label={t('profile.expectedPay')} />}
      </FormField>
      <FormField control={control} name="availability">
        {(input) => <ScheduleField {...input} />}
      </FormField>
      <FormField control={control} name="spokenLanguages">
        {(input) => (
          <MultipleChoiceField
            {...input}
            label={t('profile.languages')}
            options={languageOptions}
          />
        )}
      </FormField>
    </ScrollBody>
  );
}
