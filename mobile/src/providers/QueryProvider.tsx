import { focusManager, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { isRetryableError, isUnavailableError } from '@/api/errors';
import { MESSAGES_QUERY_KEY } from '@/chat/message-cache';
import { createPersistOptions } from '@/stores/query-persister';

import { useServices } from './services-context';

const MAX_RETRY_COUNT = 2;

function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      // A failed refetch keeps the cached data, which would be stored and shown again offline.
      onError(error, query) {
        if (isUnavailableError(error)) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      queries: {
        // The persister limits the stored queries; garbage collection would delete offline data.
        gcTime: Infinity,
        networkMode: 'offlineFirst',
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isRetryableError(error),
      },
      // A mutation fails when offline. It must not wait and then post or sign unattended.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  // Structural sharing compares arrays by index, so a new message would replace all the others.
  queryClient.setQueryDefaults(MESSAGES_QUERY_KEY, { structuralSharing: false });
  return queryClient;
}

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { connectivity } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);

  useEffect(
    () => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
