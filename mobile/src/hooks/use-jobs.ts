import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { unwrapResponse } from '@/api/client';
import type {
  FeedPage,
  JobResponse,
  JobStatus,
  JobUpdateRequest,
  operations,
  OwnedJobPage,
} from '@/api/schema';
import { useApi } from '@/providers/AuthProvider';

import type { Mutation } from './types';
import { useHiringMutation } from './use-hiring-mutation';
import { usePagedQuery, useScreenQuery, type PagedQuery } from './use-screen-query';

export type FeedFilters = Omit<
  NonNullable<operations['get_job_feed']['parameters']['query']>,
  'cursor'
>;

// Refetching reloads every page, which is too much data for each return from a job.
const FEED_STALE_TIME_MS = 2 * 60_000;

export function useJobFeed(filters: FeedFilters): PagedQuery<FeedPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['jobs', 'feed', filters],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/jobs', { params: { query: { ...filters, cursor } } })),
    staleTime: FEED_STALE_TIME_MS,
  });
}

export function useOwnedJobs(status: JobStatus[]): PagedQuery<OwnedJobPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['jobs', 'owned', status],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/me/jobs', { params: { query: { status, cursor } } })),
  });
}

export function useJob(id: string): UseQueryResult<JobResponse> {
  const api = useApi();
  return useScreenQuery({
    queryKey: ['jobs', id],
    queryFn: () => unwrapResponse(api.GET('/jobs/{id}', { params: { path: { id } } })),
  });
}

export function useCreateJob(): Mutation<JobResponse, JobUpdateRequest> {
  const api = useApi();
  // Every attempt has the same id, so a retry after a lost response creates no second job.
  const [id] = useState(randomUUID);
  return useHiringMutation('jobs', (body) =>
    unwrapResponse(api.POST('/jobs', { body: { ...body, id } })),
  );
}

export function useUpdateJob(id: string): Mutation<JobResponse, JobUpdateRequest> {
  const api = useApi();
  return useHiringMutation('jobs', (body) =>
    unwrapResponse(api.PUT('/jobs/{id}', { params: { path: { id } }, body })),
  );
}

export function useJobAction(id: string, action: 'close' | 'renew'): Mutation<JobResponse> {
  const api = useApi();
  return useHiringMutation('jobs', () =>
    unwrapResponse(api.POST(`/jobs/{id}/${action}`, { params: { path: { id } } })),
  );
}

export function useInviteProfessional(professionalId: string): Mutation<void, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (jobId) =>
      unwrapResponse(
        api.POST('/jobs/{id}/invitations', {
          params: { path: { id: jobId } },
          body: { professionalId },
        }),
      ),
  });
}
