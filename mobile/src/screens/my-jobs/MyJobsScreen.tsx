import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { JobStatus } from '@/api/schema';
import { JobOwnerActions } from '@/components/JobOwnerActions';
import { OwnedJobCard } from '@/components/OwnedJobCard';
import { PagedList } from '@/components/PagedList';
import { StatusFilter, type StatusGroup } from '@/components/StatusFilter';
import { PageHeadingWithAction } from '@/components/ui/Headings';
import { useOwnedJobs } from '@/hooks/use-jobs';
import type { TabScreenProps } from '@/navigation/types';

const GROUPS = {
  open: { labelKey: 'status.open', statuses: ['open'] },
  hired: { labelKey: 'status.hired', statuses: ['hired'] },
  closed: { labelKey: 'status.closed', statuses: ['closed', 'expired'] },
} satisfies Record<string, StatusGroup<JobStatus>>;

export function MyJobsScreen({ navigation, route }: TabScreenProps<'MyJobs'>): ReactNode {
  const { t } = useTranslation();
  const groupName = route.params?.group ?? 'open';
  const query = useOwnedJobs(GROUPS[groupName].statuses);
  return (
    <PagedList
      query={query}
      header={
        <>
          <PageHeadingWithAction
            title={t('tabs.MyJobs')}
            action={{
              icon: 'plus',
              label: t('jobEditor.postTitle'),
              onPress: () => navigation.navigate('PostJob'),
            }}
          />
          <StatusFilter
            groups={GROUPS}
            statusCounts={query.data?.statusCounts}
            value={groupName}
            onChange={(group) => navigation.setParams({ group })}
          />
        </>
      }
      renderItem={(job) => <OwnedJobCard job={job} actions={<JobOwnerActions job={job} />} />}
      emptyState={{
        icon: 'briefcase',
        title: t('common.emptyList'),
        message: t('myJobs.emptyMessage'),
      }}
    />
  );
}
