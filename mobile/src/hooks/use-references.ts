import { useMutation, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import type { ReferenceContent, ReferenceStatus } from '@/api/schema';
import { useApi } from '@/providers/AuthProvider';

import type { Mutation } from './types';
import { useScreenQuery } from './use-screen-query';

export function useReferences(id: string): UseQueryResult<ReferenceStatus> {
  const api = useApi();
  return useScreenQuery({
    queryKey: ['agreements', id, 'references'],
    queryFn: () =>
      unwrapResponse(api.GET('/agreements/{id}/references', { params: { path: { id } } })),
  });
}

export function useCreateReference(id: string): Mutation<ReferenceStatus, ReferenceContent> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      unwrapResponse(api.POST('/agreements/{id}/references', { params: { path: { id } }, body })),
    onSuccess: (status) => void queryClient.setQueryData(['agreements', id, 'references'], status),
  });
}
