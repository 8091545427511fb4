import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApplicationStatus } from '@/api/schema';
import { PagedList } from '@/components/PagedList';
import { StatusFilter, type StatusGroup } from '@/components/StatusFilter';
import { PageHeadingWithAction } from '@/components/ui/Headings';
import { useOwnApplications } from '@/hooks/use-applications';
import { ACTIVE_APPLICATION_STATUSES } from '@/lib/applications';
import type { TabScreenProps } from '@/navigation/types';

import { ApplicationCard } from './ApplicationCard';

const GROUPS = {
  current: { labelKey: 'groups.current', statuses: ACTIVE_APPLICATION_STATUSES },
  hired: { labelKey: 'status.hired', statuses: ['hired'] },
  past: { labelKey: 'groups.past', statuses: ['rejected', 'withdrawn'] },
} satisfies Record<string, StatusGroup<ApplicationStatus>>;

export function MyApplicationsScreen({ navigation }: TabScreenProps<'MyApplications'>): ReactNode {
  const { t } = useTranslation();
  const [groupName, setGroupName] = useState<keyof typeof GROUPS>('current');
  const query = useOwnApplications(GROUPS[groupName].statuses);
  return (
    <PagedList
      query={query}
      header={
        <>
          <PageHeadingWithAction
            title={t('tabs.MyApplications')}
            action={{
              variant: 'outline',
              icon: 'file-text',
              label: t('agreements.title'),
              onPress: () => navigation.navigate('Agreements'),
            }}
          />
          <StatusFilter
            groups={GROUPS}
            statusCounts={query.data?.statusCounts}
            value={groupName}
            onChange={setGroupName}
          />
        </>
      }
      renderItem={(application) => <ApplicationCard application={application} />}
      emptyState={{
        icon: 'send',
        title: t('common.emptyList'),
        message: t('myApplications.emptyMessage'),
        action: {
          label: t('myApplications.findJobs'),
          icon: 'search',
          onPress: () => navigation.navigate('Home'),
        },
      }}
    />
  );
}
