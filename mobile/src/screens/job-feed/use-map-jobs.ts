import { useEffect } from 'react';

import type { FeedJob, FeedPage } from '@/api/schema';
import type { PagedQuery } from '@/hooks/use-screen-query';

/** Five pages, which bounds the mobile data that opening the map uses. */
const MAX_MAP_JOB_COUNT = 100;

interface MapJobs {
  jobs: FeedJob[];
  /** More jobs match than the map shows. */
  isTruncated: boolean;
}

/** Loads pages of the feed until it ends or has MAX_MAP_JOB_COUNT jobs. */
export function useMapJobs(query: PagedQuery<FeedPage>): MapJobs {
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const items = data?.items ?? [];
  const shouldLoadPage =
    hasNextPage && items.length < MAX_MAP_JOB_COUNT && fetchStatus === 'idle' && !isError;

  // `data` is a dependency because a fast response can arrive without a render in between.
  useEffect(() => {
    if (shouldLoadPage) void fetchNextPage();
  }, [shouldLoadPage, fetchNextPage, data]);

  return {
    jobs: items.slice(0, MAX_MAP_JOB_COUNT),
    isTruncated: hasNextPage || items.length > MAX_MAP_JOB_COUNT,
  };
}
