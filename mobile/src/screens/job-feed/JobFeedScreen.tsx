import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Greeting } from '@/components/Greeting';
import { PagedList } from '@/components/PagedList';
import { Stack } from '@/components/ui/Layout';
import { useJobFeed, type FeedFilters } from '@/hooks/use-jobs';
import { useOwnProfile } from '@/hooks/use-professionals';
import type { TabScreenProps } from '@/navigation/types';
import { SPACING } from '@/theme';

import { FeedFilterBar } from './FeedFilterBar';
import { FeedJobCard } from './FeedJobCard';
import { FeedMap } from './FeedMap';
import { FeedPrompts } from './FeedPrompts';

export function JobFeedScreen({ navigation }: TabScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<FeedFilters>({});
  const [isMapVisible, setIsMapVisible] = useState(false);
  const query = useJobFeed(filters);
  const profileRadiusKm = useOwnProfile().data?.radiusKm;
  const radiusKm =
    profileRadiusKm && Math.min(profileRadiusKm, filters.maxDistanceKm ?? profileRadiusKm);
  const isFiltered = Object.values(filters).some(Boolean);
  const emptyAction = isFiltered
    ? { label: t('feed.clearFilters'), onPress: () => setFilters({}) }
    : { label: t('feed.widenRadius'), onPress: () => navigation.navigate('ProfileEditor') };
  const openJob = (jobId: string): void => navigation.navigate('JobDetail', { jobId });
  const filterBar = (
    <FeedFilterBar
      filters={filters}
      onChange={setFilters}
      isMapVisible={isMapVisible}
      onToggleMap={() => setIsMapVisible(!isMapVisible)}
    />
  );

  if (isMapVisible) {
    return (
      <Stack isFlexible>
        <Stack gap="sm" style={styles.mapHeader}>
          {filterBar}
        </Stack>
        <FeedMap query={query} radiusKm={radiusKm} emptyAction={emptyAction} onOpenJob={openJob} />
      </Stack>
    );
  }

  return (
    <PagedList
      query={query}
      header={
        <>
          <Greeting subtitle={radiusKm ? t('feed.subtitle', { distance: radiusKm }) : undefined} />
          <FeedPrompts />
          {filterBar}
        </>
      }
      renderItem={(job) => <FeedJobCard job={job} onPress={() => openJob(job.id)} />}
      emptyState={{
        icon: 'search',
        title: t('feed.emptyTitle'),
        message: t('feed.emptyMessage'),
        action: emptyAction,
      }}
    />
  );
}

const styles = StyleSheet.create({
  mapHeader: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
