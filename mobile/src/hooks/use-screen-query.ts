/**
 * Queries that belong to a screen. They are subscribed only while it has the focus, so a screen
 * behind another uses no data, and it refetches when the user returns to it.
 */
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

export interface Page {
  items: { id: string }[];
  nextCursor: string | null;
}

/** Its data is the first page, with the items of every loaded page. */
export type PagedQuery<Data extends Page> = UseInfiniteQueryResult<Data>;

interface PagedQueryOptions<Data> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | null) => Promise<Data>;
  staleTime?: number;
}

export function useScreenQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

function mergePages<Data extends Page>({ pages }: InfiniteData<Data, unknown>): Data {
  // An item that moves between two requests can appear on two pages.
  const itemsById = new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item]));
  return { ...pages[0]!, items: [...itemsById.values()] };
}

export function usePagedQuery<Data extends Page>({
  fetchPage,
  ...options
}: PagedQueryOptions<Data>): PagedQuery<Data> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: mergePages<Data>,
    subscribed: useIsFocused(),
  });
}
