import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OwnedJob } from '@/api/schema';
import { formatTimestampDate } from '@/lib/dates';

import { JobCard } from './JobCard';
import { StatusPill } from './StatusPill';
import { Row } from './ui/Layout';
import { Pill } from './ui/Pill';
import { Text } from './ui/Text';

export function OwnedJobCard({ job, actions }: { job: OwnedJob; actions?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnread = job.unreadApplicantCount > 0;
  return (
    <JobCard
      job={job}
      actions={actions}
      isHighlighted={hasUnread}
      onPress={() => navigation.navigate('Applicants', { jobId: job.id })}
    >
      <Row canWrap>
        <StatusPill status={job.status} />
        <Pill icon="users" label={t('myJobs.applicantCount', { count: job.applicantCount })} />
        {hasUnread && (
          <Pill
            tone="amber"
            label={t('myJobs.unreadCount', { number: job.unreadApplicantCount })}
          />
        )}
      </Row>
      {job.status === 'open' && (
        <Text variant="caption" color="muted">
          {t('myJobs.openUntil', { date: formatTimestampDate(job.expiresAt) })}
        </Text>
      )}
    </JobCard>
  );
}
