import type { UseQueryResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import type { WeekEntry, WeekResponse } from '@/api/schema';
import { useApi } from '@/providers/AuthProvider';

import { useScreenQuery } from './use-screen-query';

export function useWeek(): UseQueryResult<WeekResponse> {
  const api = useApi();
  return useScreenQuery({
    queryKey: ['agreements', 'week'],
    queryFn: () => unwrapResponse(api.GET('/me/week')),
  });
}

/** Returns the entries of the user's week that overlap a job or an offer. */
export function useClashes(resource: 'jobs' | 'agreements', id: string): WeekEntry[] {
  const api = useApi();
  const { data } = useScreenQuery({
    queryKey: [resource, id, 'clashes'],
    queryFn: () =>
      unwrapResponse(api.GET(`/${resource}/{id}/clashes`, { params: { path: { id } } })),
  });
  return data?.items ?? [];
}
