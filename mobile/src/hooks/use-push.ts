import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { useApi } from '@/providers/AuthProvider';
import { useServices } from '@/providers/services-context';
import type { PushPermission } from '@/services/push';

const REGISTRATION_INTERVAL_MS = 60 * 60_000;

/** Registers this phone for push. As a query it retries on reconnect, and never blocks the app. */
export function useDeviceTokenRegistration(): void {
  const api = useApi();
  const { push } = useServices();
  useQuery({
    queryKey: ['push', 'token'],
    async queryFn() {
      const body = await push.getDeviceToken();
      if (body) await unwrapResponse(api.PUT('/me/device-token', { body }));
      return body;
    },
    // Without a token, check again whenever the user returns, possibly from the system settings.
    staleTime: ({ state }) => (state.data ? REGISTRATION_INTERVAL_MS : 0),
    meta: { isPersisted: false },
  });
}

export function usePushPermission(): PushPermission | undefined {
  const { push } = useServices();
  return useQuery({
    queryKey: ['push', 'permission'],
    queryFn: () => push.getPermission(),
    meta: { isPersisted: false },
  }).data;
}

/** Returns a function to call when the user has just done something that will get a reply. */
export function useRequestPushPermission(): () => void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['push'] }),
  }).mutate;
}
