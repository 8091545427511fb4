import { skipToken, useMutation, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import type {
  ApplicationPage,
  ApplicationRequest,
  ApplicationResponse,
  ApplicationStatus,
} from '@/api/schema';
import { useApi } from '@/providers/AuthProvider';

import type { Mutation } from './types';
import { useHiringMutation } from './use-hiring-mutation';
import { usePagedQuery, useScreenQuery, type PagedQuery } from './use-screen-query';

export function useOwnApplications(status: ApplicationStatus[]): PagedQuery<ApplicationPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['applications', 'own', status],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/me/applications', { params: { query: { status, cursor } } })),
  });
}

export function useApplicants(
  jobId: string,
  status: ApplicationStatus[],
): PagedQuery<ApplicationPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['applications', 'job', jobId, status],
    fetchPage: (cursor) =>
      unwrapResponse(
        api.GET('/jobs/{id}/applications', {
          params: { path: { id: jobId }, query: { status, cursor } },
        }),
      ),
  });
}

export function useApplication(id: string | null): UseQueryResult<ApplicationResponse> {
  const api = useApi();
  return useScreenQuery({
    queryKey: ['applications', id],
    queryFn: id
      ? () => unwrapResponse(api.GET('/applications/{id}', { params: { path: { id } } }))
      : skipToken,
  });
}

export function useCreateApplication(
  jobId: string,
): Mutation<ApplicationResponse, ApplicationRequest> {
  const api = useApi();
  return useHiringMutation('applications', (body) =>
    unwrapResponse(api.POST('/jobs/{id}/applications', { params: { path: { id: jobId } }, body })),
  );
}

export function useApplicationAction(
  id: string,
  action: 'shortlist' | 'reject' | 'withdraw',
): Mutation<ApplicationResponse> {
  const api = useApi();
  return useHiringMutation('applications', () =>
    unwrapResponse(api.POST(`/applications/{id}/${action}`, { params: { path: { id } } })),
  );
}

export function useMarkApplicantsRead(jobId: string): Mutation<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.POST('/jobs/{id}/applications/read', { params: { path: { id: jobId } } })),
    // The applicants are not refetched, so that they stay highlighted for this visit.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['jobs', 'owned'] }),
  });
}
