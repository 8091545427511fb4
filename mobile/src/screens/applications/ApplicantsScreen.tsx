import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApplicationStatus } from '@/api/schema';
import { CATEGORY_ICONS } from '@/components/category-icons';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { StatusFilter, type StatusGroup } from '@/components/StatusFilter';
import { ListRow } from '@/components/ui/ListRow';
import { useApplicants, useMarkApplicantsRead } from '@/hooks/use-applications';
import { useJob } from '@/hooks/use-jobs';
import { formatBudget } from '@/lib/format-pay';
import type { ScreenProps } from '@/navigation/types';

import { ApplicantCard } from './ApplicantCard';

const GROUPS = {
  current: { labelKey: 'groups.current', statuses: ['applied', 'shortlisted', 'hired'] },
  shortlisted: { labelKey: 'status.shortlisted', statuses: ['shortlisted'] },
  past: { labelKey: 'groups.past', statuses: ['rejected', 'withdrawn'] },
} satisfies Record<string, StatusGroup<ApplicationStatus>>;

export function ApplicantsScreen({ navigation, route }: ScreenProps<'Applicants'>): ReactNode {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const [groupName, setGroupName] = useState<keyof typeof GROUPS>('current');
  const { data: job } = useJob(jobId);
  const query = useApplicants(jobId, GROUPS[groupName].statuses);
  const { mutate: markApplicantsRead } = useMarkApplicantsRead(jobId);
  const isFocused = useIsFocused();
  const totalCount = Object.values(query.data?.statusCounts ?? {}).reduce(
    (sum, count) => sum + count,
    0,
  );

  useEffect(() => {
    if (isFocused && totalCount > 0) markApplicantsRead();
  }, [isFocused, totalCount, markApplicantsRead]);

  const searchAction =
    job?.status === 'open'
      ? {
          label: t('search.title'),
          onPress: () =>
            navigation.navigate('ProfessionalSearch', { category: job.category, jobId }),
        }
      : undefined;

  return (
    <Screen title={t('applicants.title')}>
      <PagedList
        query={query}
        header={
          <>
            {job && (
              <ListRow
                icon={CATEGORY_ICONS[job.category]}
                title={job.title}
                subtitle={formatBudget(job)}
                onPress={() => navigation.navigate('JobDetail', { jobId })}
              />
            )}
            <StatusFilter
              groups={GROUPS}
              statusCounts={query.data?.statusCounts}
              value={groupName}
              onChange={setGroupName}
            />
          </>
        }
        renderItem={(application) => <ApplicantCard application={application} />}
        emptyState={{
          icon: 'users',
          title: t('applicants.emptyTitle'),
          message: searchAction && t('applicants.emptyMessage'),
          action: searchAction,
        }}
      />
    </Screen>
  );
}
