import type { QueryClient } from '@tanstack/react-query';

/** Marks every stored response as outdated. Only the queries of the visible screen refetch. */
export function invalidateServerQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.isPersisted !== false });
}
