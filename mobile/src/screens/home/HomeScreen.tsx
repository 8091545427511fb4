import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Greeting } from '@/components/Greeting';
import { OwnedJobCard } from '@/components/OwnedJobCard';
import { QueryPlaceholder } from '@/components/QueryView';
import { ScrollBody } from '@/components/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Headings';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { StatCard } from '@/components/ui/StatCard';
import { useAgreements } from '@/hooks/use-agreements';
import { useOwnedJobs } from '@/hooks/use-jobs';
import { CURRENT_AGREEMENT_STATUSES } from '@/lib/agreements';
import { sumStatusCounts } from '@/lib/collections';
import type { TabScreenProps } from '@/navigation/types';

import { CategoryGrid } from './CategoryGrid';

const MAX_JOB_COUNT = 3;

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const jobsQuery = useOwnedJobs(['open']);
  const agreementCounts = useAgreements({ status: CURRENT_AGREEMENT_STATUSES }).data?.statusCounts;
  const jobs = [...(jobsQuery.data?.items ?? [])].sort(
    (a, b) => b.unreadApplicantCount - a.unreadApplicantCount,
  );
  const unreadCount = jobs.reduce((sum, job) => sum + job.unreadApplicantCount, 0);
  const hasPostedJobs = Object.keys(jobsQuery.data?.statusCounts ?? {}).length > 0;
  const openJobForm = (): void => navigation.navigate('PostJob');

  return (
    <ScrollBody>
      <Greeting
        subtitle={
          unreadCount > 0 ? t('home.newApplicants', { count: unreadCount }) : t('home.subtitle')
        }
      />
      <Button icon="plus" label={t('jobEditor.postTitle')} onPress={openJobForm} />
      {!jobsQuery.data && <QueryPlaceholder query={jobsQuery} />}
      {jobsQuery.data && !hasPostedJobs && (
        <Card>
          <ListRow
            icon="briefcase"
            title={t('myJobs.emptyTitle')}
            subtitle={t('myJobs.emptyMessage')}
            onPress={openJobForm}
          />
        </Card>
      )}
      {hasPostedJobs && (
        <Row gap="md" align="stretch">
          <StatCard
            icon="briefcase"
            tone="blue"
            label={t('home.openJobs')}
            count={sumStatusCounts(jobsQuery.data?.statusCounts, ['open'])}
            onPress={() => navigation.navigate('MyJobs', { group: 'open' })}
          />
          <StatCard
            icon="file-text"
            tone="purple"
            label={t('agreements.title')}
            count={sumStatusCounts(agreementCounts, CURRENT_AGREEMENT_STATUSES)}
            onPress={() => navigation.navigate('Agreements')}
          />
        </Row>
      )}
      {jobs.length > 0 && (
        <Section title={t('home.yourJobs')}>
          {jobs.slice(0, MAX_JOB_COUNT).map((job) => (
            <OwnedJobCard key={job.id} job={job} />
          ))}
        </Section>
      )}
      <Section title={t('search.title')}>
        <CategoryGrid
          onSelect={(category) => navigation.navigate('ProfessionalSearch', { category })}
        />
      </Section>
    </ScrollBody>
  );
}
