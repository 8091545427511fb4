import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ErrorNotice } from '@/components/ErrorNotice';
import { AreaField } from '@/components/fields/AreaField';
import { ProfilePhotoField } from '@/components/fields/ProfilePhotoField';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/ToastHost';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useCurrentUser, useUpdateUser } from '@/hooks/use-user';
import { areaSchema, createTextSchema } from '@/lib/field-schemas';
import { LIMITS } from '@/lib/limits';
import type { ScreenProps } from '@/navigation/types';

const detailsSchema = z.object({
  displayName: createTextSchema(LIMITS.nameLength),
  area: areaSchema,
  addressLine: createTextSchema(LIMITS.addressLength),
});

export function AccountDetailsScreen({ navigation }: ScreenProps<'AccountDetails'>): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateUser = useUpdateUser();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: {
      displayName: user.displayName ?? '',
      area: { areaLabel: user.areaLabel ?? '', location: user.location },
      addressLine: user.addressLine,
    },
  });
  const disableGuard = useDiscardGuard(formState.isDirty);

  const saveDetails = handleSubmit(({ area, ...fields }) =>
    updateUser.mutate(
      { ...fields, ...area },
      {
        onSuccess() {
          disableGuard();
          showToast(t('common.saved'));
          navigation.goBack();
        },
      },
    ),
  );

  return (
    <Screen title={t('settings.accountDetails')}>
      <ScrollBody
        footer={
          <>
            <ErrorNotice error={updateUser.error} fieldErrors={formState.errors} />
            <Button
              label={t('common.save')}
              isPending={updateUser.isPending}
              onPress={saveDetails}
            />
          </>
        }
      >
        <ProfilePhotoField />
        <FormField control={control} name="displayName">
          {(input) => (
            <TextField {...input} label={t('onboarding.nameLabel')} autoCapitalize="words" />
          )}
        </FormField>
        <FormField control={control} name="area">
          {(input) => <AreaField {...input} />}
        </FormField>
        {user.role === 'homeowner' && (
          <FormField control={control} name="addressLine">
            {(input) => (
              <TextField {...input} label={t('job.address')} hint={t('jobEditor.addressHint')} />
            )}
          </FormField>
        )}
      </ScrollBody>
    </Screen>
  );
}
