import { useMutation, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import type {
  Category,
  ProfessionalPage,
  ProfessionalResponse,
  ProfileRequest,
  ProfileResponse,
  ProfileSettingsRequest,
} from '@/api/schema';
import { useApi } from '@/providers/AuthProvider';

import type { Mutation } from './types';
import { invalidateHiringQueries } from './use-hiring-mutation';
import { usePagedQuery, useScreenQuery, type PagedQuery } from './use-screen-query';

const PROFILE_QUERY_KEY = ['professionals', 'own'];

/** Searches from the job `jobId`, or without it from the user's home. */
export function useProfessionalSearch(
  category: Category,
  jobId?: string,
): PagedQuery<ProfessionalPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['professionals', 'search', { category, jobId }],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/professionals', { params: { query: { category, jobId, cursor } } })),
  });
}

export function useProfessional(id: string, jobId?: string): UseQueryResult<ProfessionalResponse> {
  const api = useApi();
  return useScreenQuery({
    queryKey: ['professionals', id, { jobId }],
    queryFn: () =>
      unwrapResponse(
        api.GET('/professionals/{id}', { params: { path: { id }, query: { jobId } } }),
      ),
  });
}

export function useOwnProfile(): UseQueryResult<ProfileResponse> {
  const api = useApi();
  return useScreenQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: () => unwrapResponse(api.GET('/me/professional-profile')),
  });
}

export function useUpdateProfile(): Mutation<ProfileResponse, ProfileRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.PUT('/me/professional-profile', { body })),
    onSuccess(profile) {
      queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
      invalidateHiringQueries(queryClient);
    },
  });
}

export function useUpdateWorkPreferences(): Mutation<ProfileResponse, ProfileSettingsRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.PATCH('/me/professional-profile', { body })),
    onSuccess: (profile) => void queryClient.setQueryData(PROFILE_QUERY_KEY, profile),
  });
}
