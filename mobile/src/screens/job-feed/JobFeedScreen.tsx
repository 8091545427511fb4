import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Greeting } from '@/components/Greeting';
import { PagedList } from '@/components/PagedList';
import { useJobFeed, type FeedFilters } from '@/hooks/use-jobs';
import { useOwnProfile } from '@/hooks/use-professionals';
import type { TabScreenProps } from '@/navigation/types';

import { FeedFilterBar } from './FeedFilterBar';
import { FeedJobCard } from './FeedJobCard';
import { FeedPrompts } from './FeedPrompts';

export function JobFeedScreen({ navigation }: TabScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<FeedFilters>({});
  const query = useJobFeed(filters);
  const radiusKm = useOwnProfile().data?.radiusKm;
  const isFiltered = Object.values(filters).some(Boolean);
  const emptyAction = isFiltered
    ? { label: t('feed.clearFilters'), onPress: () => setFilters({}) }
    : { label: t('feed.widenRadius'), onPress: () => navigation.navigate('ProfileEditor') };

  return (
    <PagedList
      query={query}
      header={
        <>
          <Greeting
            subtitle={
              radiusKm
                ? t('feed.subtitle', {
                    distance: Math.min(radiusKm, filters.maxDistanceKm ?? radiusKm),
                  })
                : undefined
            }
          />
          <FeedPrompts />
          <FeedFilterBar filters={filters} onChange={setFilters} />
        </>
      }
      renderItem={(job) => (
        <FeedJobCard
          job={job}
          onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        />
      )}
      emptyState={{
        icon: 'search',
        title: t('feed.emptyTitle'),
        message: t('feed.emptyMessage'),
        action: emptyAction,
      }}
    />
  );
}
