import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useCreateJob, useJob, useUpdateJob } from '@/hooks/use-jobs';
import { useCurrentUser } from '@/hooks/use-user';
import type { ScreenProps } from '@/navigation/types';

import { convertJobToValues, createEmptyJobValues, type JobFormDefaults } from './job-form';
import { JobForm } from './JobForm';

function NewJobForm({ defaultValues }: { defaultValues: JobFormDefaults }): ReactNode {
  const { t } = useTranslation();
  const createJob = useCreateJob();
  return (
    <JobForm
      defaultValues={defaultValues}
      mutation={createJob}
      submitLabel={t('jobEditor.post')}
      successMessage={t('jobEditor.posted')}
    />
  );
}

export function PostJobScreen({ route }: ScreenProps<'PostJob'>): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen title={t('jobEditor.postTitle')}>
      <NewJobForm defaultValues={createEmptyJobValues(user, route.params?.category)} />
    </Screen>
  );
}

export function RepostJobScreen({ route }: ScreenProps<'RepostJob'>): ReactNode {
  const { t } = useTranslation();
  const query = useJob(route.params.jobId);
  return (
    <Screen title={t('myJobs.postAgain')}>
      <QueryView query={query}>
        {(job) => <NewJobForm defaultValues={convertJobToValues(job)} />}
      </QueryView>
    </Screen>
  );
}

export function EditJobScreen({ route }: ScreenProps<'EditJob'>): ReactNode {
  const { t } = useTranslation();
  const query = useJob(route.params.jobId);
  const updateJob = useUpdateJob(route.params.jobId);
  return (
    <Screen title={t('jobEditor.editTitle')}>
      <QueryView query={query}>
        {(job) => (
          <JobForm
            defaultValues={convertJobToValues(job)}
            isCategoryLocked={job.hasApplications === true}
            mutation={updateJob}
            submitLabel={t('common.save')}
            successMessage={t('common.saved')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
