import { useMutation, useQueryClient } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import type { MarkReadRequest, NotificationPage } from '@/api/schema';
import { useApi } from '@/providers/AuthProvider';

import type { Mutation } from './types';
import { usePagedQuery, type PagedQuery } from './use-screen-query';

export const NOTIFICATIONS_QUERY_KEY = ['notifications'];

export function useNotifications(): PagedQuery<NotificationPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: NOTIFICATIONS_QUERY_KEY,
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/notifications', { params: { query: { cursor } } })),
  });
}

export function useMarkNotificationsRead(): Mutation<void, MarkReadRequest | void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST('/notifications/read', { body: body ?? {} })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY }),
  });
}
