import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { usePagedQuery } from '@/hooks/use-screen-query';

import { useMapJobs } from '../use-map-jobs';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const PAGE_SIZE = 20;

function createPageFetcher(jobCount: number) {
  const jobs = Array.from({ length: jobCount }, (_, index) => ({ id: String(index) }));
  return jest.fn(async (cursor) => {
    const end = Number(cursor) + PAGE_SIZE;
    return {
      items: jobs.slice(Number(cursor), end),
      nextCursor: end < jobCount ? String(end) : null,
    };
  });
}

function renderMapJobs(fetchPage) {
  const client = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  return renderHook(
    () => {
      const query = usePagedQuery({ queryKey: ['feed'], fetchPage });
      return { ...useMapJobs(query), isError: query.isError };
    },
    {
      wrapper: ({ children }) => (
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      ),
    },
  );
}

it('loads every page of a short feed', async () => {
  const { result } = await renderMapJobs(createPageFetcher(45));

  await waitFor(() => expect(result.current.jobs).toHaveLength(45));
  expect(result.current.isTruncated).toBe(false);
});

it('stops at 100 jobs', async () => {
  const fetchPage = createPageFetcher(300);

  const { result } = await renderMapJobs(fetchPage);

  await waitFor(() => expect(result.current.jobs).toHaveLength(100));
  expect(result.current.isTruncated).toBe(true);
  expect(fetchPage).toHaveBeenCalledTimes(5);
});

it('does not request a failed page again', async () => {
  const fetchPage = jest
    .fn()
    .mockImplementationOnce(createPageFetcher(45))
    .mockRejectedValue(new Error('Server error'));

  const { result } = await renderMapJobs(fetchPage);

  await waitFor(() => expect(result.current.isError).toBe(true));
  expect(fetchPage).toHaveBeenCalledTimes(2);
});
