import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';

import type { Mutation } from './types';

const HIRING_RESOURCES = ['jobs', 'applications', 'agreements'] as const;
type HiringResource = (typeof HIRING_RESOURCES)[number];

/** A change to a job, an application or an agreement can change the other two. */
export function invalidateHiringQueries(queryClient: QueryClient): void {
  for (const resource of HIRING_RESOURCES) {
    void queryClient.invalidateQueries({ queryKey: [resource] });
  }
}

/** A mutation that returns the changed record, which it caches under `[resource, id]`. */
export function useHiringMutation<Data extends { id: string }, Variables = void>(
  resource: HiringResource,
  mutationFn: (variables: Variables) => Promise<Data>,
): Mutation<Data, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (record) => void queryClient.setQueryData([resource, record.id], record),
    // A refusal usually means that the other party acted first, so it also refreshes the screen.
    onSettled: () => invalidateHiringQueries(queryClient),
  });
}
