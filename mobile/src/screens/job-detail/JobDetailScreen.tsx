import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { JobResponse } from '@/api/schema';
import { CATEGORY_ICONS } from '@/components/category-icons';
import { ClashNotice } from '@/components/ClashNotice';
import { JobOwnerActions } from '@/components/JobOwnerActions';
import { ListenButton } from '@/components/ListenButton';
import { QueryView } from '@/components/QueryView';
import { ReportButton } from '@/components/ReportButton';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SkillPills } from '@/components/SkillPills';
import { StatusPill } from '@/components/StatusPill';
import { Row, Stack } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useApplication } from '@/hooks/use-applications';
import { useJob } from '@/hooks/use-jobs';
import { useCurrentUser } from '@/hooks/use-user';
import { buildJobSpeech } from '@/lib/spoken-text';
import type { ScreenProps } from '@/navigation/types';

import { ApplicantFooter } from './ApplicantFooter';
import { ApplicationProgress } from './ApplicationProgress';
import { JobLocationCard } from './JobLocationCard';
import { JobOwnerCard } from './JobOwnerCard';
import { JobTermsCard } from './JobTermsCard';

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useJob(route.params.jobId);
  // A link to another job changes the parameters of the open screen, hence the key.
  return (
    <Screen
      title={t('job.title')}
      headerEnd={query.data && <ListenButton text={buildJobSpeech(query.data)} />}
    >
      <QueryView query={query}>{(job) => <JobDetail key={job.id} job={job} />}</QueryView>
    </Screen>
  );
}

function JobDetail({ job }: { job: JobResponse }): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { data: application } = useApplication(job.applicationId);
  const ownerFooter = user.role === 'homeowner' && (
    <Row canWrap>
      <JobOwnerActions job={job} />
    </Row>
  );
  return (
    <ScrollBody
      footer={
        job.owner.id === user.id ? (
          ownerFooter
        ) : (
          <ApplicantFooter job={job} application={application} />
        )
      }
    >
      <Stack gap="sm">
        <Row canWrap>
          <StatusPill status={job.status} />
          <Pill icon={CATEGORY_ICONS[job.category]} label={t(`categories.${job.category}`)} />
        </Row>
        <Text variant="headline" role="heading">
          {job.title}
        </Text>
        <Text color="secondary">{job.description}</Text>
        <SkillPills skills={job.skills} />
      </Stack>
      {application && <ApplicationProgress application={application} />}
      {user.role === 'professional' && job.status === 'open' && (
        <ClashNotice resource="jobs" id={job.id} />
      )}
      <JobTermsCard job={job} />
      <JobLocationCard job={job} />
      <JobOwnerCard job={job} />
      <ReportButton label={t('report.job')} user={job.owner} jobId={job.id} />
    </ScrollBody>
  );
}
