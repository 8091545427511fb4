import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import type { OnboardingRequest, UserResponse, UserUpdateRequest } from '@/api/schema';
import { useApi } from '@/providers/AuthProvider';

import type { Mutation } from './types';

const USER_QUERY_KEY = ['user'];
const USER_STALE_TIME_MS = 5 * 60_000;

export function useUserQuery(): UseQueryResult<UserResponse> {
  const api = useApi();
  return useQuery({
    queryKey: USER_QUERY_KEY,
    queryFn: () => unwrapResponse(api.GET('/me')),
    staleTime: USER_STALE_TIME_MS,
  });
}

/** Returns the signed-in user, whom `RootNavigator` loads before it shows any signed-in screen. */
export function useCurrentUser(): UserResponse {
  const { data } = useUserQuery();
  if (!data) throw new Error('useCurrentUser was called before the user query had data');
  return data;
}

export function useUserMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<UserResponse>,
): Mutation<UserResponse, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(user) {
      queryClient.setQueryData(USER_QUERY_KEY, user);
      // The user's name, language and location appear in, or determine, most other responses.
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] !== USER_QUERY_KEY[0],
      });
    },
  });
}

export function useCompleteOnboarding(): Mutation<UserResponse, OnboardingRequest> {
  const api = useApi();
  return useUserMutation((body) => unwrapResponse(api.PUT('/me/onboarding', { body })));
}

export function useUpdateUser(): Mutation<UserResponse, UserUpdateRequest> {
  const api = useApi();
  return useUserMutation((body) => unwrapResponse(api.PATCH('/me', { body })));
}
