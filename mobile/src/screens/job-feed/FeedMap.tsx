import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedPage } from '@/api/schema';
import { MapView } from '@/components/map/MapView';
import { BottomSheet } from '@/components/ui/BottomSheet';
import type { ButtonProps } from '@/components/ui/Button';
import type { PagedQuery } from '@/hooks/use-screen-query';
import { useCurrentUser } from '@/hooks/use-user';
import { NEIGHBORHOOD_ZOOM } from '@/lib/map-protocol';

import { FeedJobCard } from './FeedJobCard';
import { FeedMapStatus } from './FeedMapStatus';
import { useMapJobs } from './use-map-jobs';

interface FeedMapProps {
  query: PagedQuery<FeedPage>;
  /** Undefined until the professional's profile is loaded. */
  radiusKm: number | undefined;
  emptyAction: ButtonProps;
  onOpenJob: (jobId: string) => void;
}

export function FeedMap({ query, radiusKm, emptyAction, onOpenJob }: FeedMapProps): ReactNode {
  const { t } = useTranslation();
  // Onboarding sets the location before the feed is reachable.
  const center = useCurrentUser().location!;
  const { jobs, isTruncated } = useMapJobs(query);
  const [selectedJobIds, setSelectedJobIds] = useState<string[]>([]);
  const selectedJobs = jobs.filter(({ id }) => selectedJobIds.includes(id));
  const circle = radiusKm ? { center, radiusKm } : undefined;
  const markers = {
    label: t('map.feed.jobsHere'),
    items: jobs.map(({ id, approximateLocation }) => ({ id, location: approximateLocation })),
  };

  function openJob(jobId: string): void {
    setSelectedJobIds([]);
    onOpenJob(jobId);
  }

  return (
    <>
      <MapView
        camera={circle ?? { center, zoom: NEIGHBORHOOD_ZOOM }}
        overlays={{ circle, markers, userLocation: center }}
        onMarkerPress={setSelectedJobIds}
      >
        <FeedMapStatus
          query={query}
          jobCount={jobs.length}
          isTruncated={isTruncated}
          emptyAction={emptyAction}
        />
      </MapView>
      {selectedJobs.length > 0 && (
        <BottomSheet isVisible title={t('map.feed.jobsHere')} onClose={() => setSelectedJobIds([])}>
          {selectedJobs.map((job) => (
            <FeedJobCard key={job.id} job={job} onPress={() => openJob(job.id)} />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
