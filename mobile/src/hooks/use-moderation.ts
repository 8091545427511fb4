import { useMutation, useQueryClient } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { invalidateServerQueries } from '@/api/invalidate-queries';
import type { PartyResponse, ReportRequest, ReportResponse } from '@/api/schema';
import { useApi } from '@/providers/AuthProvider';

import type { Mutation } from './types';
import { usePagedQuery, type Page, type PagedQuery } from './use-screen-query';

interface BlockedUserPage extends Page {
  items: PartyResponse[];
}

export function useBlockedUsers(): PagedQuery<BlockedUserPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['blocks'],
    async fetchPage(cursor) {
      const page = await unwrapResponse(api.GET('/blocks', { params: { query: { cursor } } }));
      return { ...page, items: page.items.map((block) => block.user) };
    },
  });
}

function useBlockMutation(mutationFn: () => Promise<void>): Mutation<void> {
  const queryClient = useQueryClient();
  // A block changes conversations, jobs, searches, applications and agreements.
  return useMutation({ mutationFn, onSuccess: () => void invalidateServerQueries(queryClient) });
}

export function useBlockUser(userId: string): Mutation<void> {
  const api = useApi();
  return useBlockMutation(() =>
    unwrapResponse(api.PUT('/blocks/{userId}', { params: { path: { userId } } })),
  );
}

export function useUnblockUser(userId: string): Mutation<void> {
  const api = useApi();
  return useBlockMutation(() =>
    unwrapResponse(api.DELETE('/blocks/{userId}', { params: { path: { userId } } })),
  );
}

export function useCreateReport(): Mutation<ReportResponse, ReportRequest> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => unwrapResponse(api.POST('/reports', { body })) });
}
