import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ApplicationResponse, JobResponse } from '@/api/schema';
import { AgreementButton } from '@/components/AgreementButton';
import { ErrorNotice } from '@/components/ErrorNotice';
import { MessageButton } from '@/components/MessageButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/ToastHost';
import { useCreateApplication } from '@/hooks/use-applications';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useRequestPushPermission } from '@/hooks/use-push';
import { useCurrentUser } from '@/hooks/use-user';
import { createTextSchema } from '@/lib/field-schemas';
import { LIMITS } from '@/lib/limits';

const applicationSchema = z.object({ note: createTextSchema(LIMITS.noteLength) });

interface ApplicantFooterProps {
  job: JobResponse;
  application: ApplicationResponse | undefined;
}

export function ApplicantFooter({ job, application }: ApplicantFooterProps): ReactNode {
  return (
    <>
      <MainAction job={job} application={application} />
      {job.applicationId !== null && <MessageButton userId={job.owner.id} jobId={job.id} />}
    </>
  );
}

function MainAction({ job, application }: ApplicantFooterProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  if (application?.latestAgreement) return <AgreementButton application={application} />;
  if (job.status !== 'open') return <Notice tone="muted" message={t('errors.job_not_open')} />;
  if (role !== 'professional') return <Notice tone="muted" message={t('errors.wrong_role')} />;
  return <ApplyButton job={job} />;
}

function ApplyButton({ job }: { job: JobResponse }): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const createApplication = useCreateApplication(job.id);
  const requestPushPermission = useRequestPushPermission();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(applicationSchema),
    defaultValues: { note: '' },
  });
  const hasApplied = job.applicationId !== null || createApplication.isSuccess;
  useDiscardGuard(formState.isDirty && !hasApplied);

  const sendApplication = handleSubmit((request) =>
    createApplication.mutate(request, {
      onSuccess() {
        showToast(t('job.applicationSent'));
        requestPushPermission();
      },
    }),
  );

  if (hasApplied) return <Button isDisabled icon="check" label={t('status.applied')} />;
  return (
    <>
      <Button icon="send" label={t('job.apply')} onPress={() => setIsSheetVisible(true)} />
      <BottomSheet
        isVisible={isSheetVisible}
        title={job.title}
        onClose={() => setIsSheetVisible(false)}
        footer={
          <>
            <ErrorNotice error={createApplication.error} />
            <Button
              icon="send"
              label={t('job.sendApplication')}
              isPending={createApplication.isPending}
              onPress={sendApplication}
            />
          </>
        }
      >
        <FormField control={control} name="note">
          {(input) => (
            <TextField
              {...input}
              multiline
              label={t('common.optionalNote')}
              placeholder={t('job.notePlaceholder')}
            />
          )}
        </FormField>
      </BottomSheet>
    </>
  );
}
