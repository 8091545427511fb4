import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { JobSummary } from '@/api/schema';
import { useJobAction } from '@/hooks/use-jobs';

import { ActionButton } from './ActionButton';
import { RepostButton } from './RepostButton';
import { Button } from './ui/Button';

export function JobOwnerActions({ job }: { job: JobSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const renewJob = useJobAction(job.id, 'renew');
  const closeJob = useJobAction(job.id, 'close');
  const isRenewable = job.status === 'open' || job.status === 'expired';
  return (
    <>
      {job.status === 'open' && (
        <Button
          isCompact
          variant="outline"
          icon="edit-2"
          label={t('common.edit')}
          onPress={() => navigation.navigate('EditJob', { jobId: job.id })}
        />
      )}
      {isRenewable ? (
        <ActionButton
          isCompact
          variant="outline"
          icon="refresh-cw"
          label={t('myJobs.renew')}
          mutation={renewJob}
          successMessage={t('myJobs.renewed')}
        />
      ) : (
        <RepostButton isCompact variant="outline" jobId={job.id} />
      )}
      {job.status !== 'closed' && (
        <ActionButton
          isCompact
          variant="outline"
          icon="x"
          label={t('common.close')}
          mutation={closeJob}
          confirmation={{
            title: t('myJobs.closeTitle'),
            message:
              job.status === 'hired' ? t('myJobs.closeHiredMessage') : t('myJobs.closeMessage'),
            confirmLabel: t('myJobs.closeConfirm'),
            isDestructive: true,
          }}
          successMessage={t('status.job_closed')}
        />
      )}
    </>
  );
}
