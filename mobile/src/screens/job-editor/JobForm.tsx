import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { JobResponse, JobUpdateRequest } from '@/api/schema';
import { ErrorNotice } from '@/components/ErrorNotice';
import { AreaField } from '@/components/fields/AreaField';
import { PayPeriodField, RupeesField } from '@/components/fields/PayFields';
import { ScheduleField } from '@/components/fields/ScheduleField';
import { ScrollBody } from '@/components/ScrollBody';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Row, Stack } from '@/components/ui/Layout';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/ToastHost';
import type { Mutation } from '@/hooks/types';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useRequestPushPermission } from '@/hooks/use-push';

import { jobFormSchema, type JobFormDefaults, type JobFormValues } from './job-form';
import { WorkFields } from './WorkFields';

interface JobFormProps {
  defaultValues: JobFormDefaults;
  isCategoryLocked?: boolean;
  mutation: Mutation<JobResponse, JobUpdateRequest>;
  submitLabel: string;
  successMessage: string;
}

export function JobForm({
  defaultValues,
  isCategoryLocked = false,
  mutation,
  submitLabel,
  successMessage,
}: JobFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestPushPermission = useRequestPushPermission();
  const form = useForm<JobFormValues, unknown, JobUpdateRequest>({
    resolver: zodResolver(jobFormSchema),
    defaultValues,
  });
  const { control, formState } = form;
  const disableGuard = useDiscardGuard(formState.isDirty);

  const saveJob = form.handleSubmit((request) =>
    mutation.mutate(request, {
      onSuccess() {
        disableGuard();
        showToast(successMessage);
        requestPushPermission();
        navigation.navigate('Tabs', { screen: 'MyJobs', params: { group: 'open' } }, { pop: true });
      },
    }),
  );

  return (
    <ScrollBody
      footer={
        <>
          <ErrorNotice error={mutation.error} fieldErrors={formState.errors} />
          <Button label={submitLabel} isPending={mutation.isPending} onPress={saveJob} />
        </>
      }
    >
      <WorkFields form={form} isCategoryLocked={isCategoryLocked} />
      <FormField control={control} name="payPeriod">
        {(input) => <PayPeriodField {...input} />}
      </FormField>
      <Row gap="md" align="flex-start">
        <Stack isFlexible>
          <FormField control={control} name="budgetMin" dependentName="budgetMax">
            {(input) => <RupeesField {...input} label={t('jobEditor.budgetMin')} />}
          </FormField>
        </Stack>
        <Stack isFlexible>
          <FormField control={control} name="budgetMax">
            {(input) => <RupeesField {...input} label={t('jobEditor.budgetMax')} />}
          </FormField>
        </Stack>
      </Row>
      <FormField control={control} name="schedule">
        {(input) => <ScheduleField {...input} />}
      </FormField>
      <FormField control={control} name="area">
        {(input) => <AreaField {...input} />}
      </FormField>
      <FormField control={control} name="addressLine">
        {(input) => (
          <TextField
            {...input}
            label={t('job.address')}
            hint={t('jobEditor.addressHint')}
            autoComplete="street-address"
          />
        )}
      </FormField>
    </ScrollBody>
  );
}
