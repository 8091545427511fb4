import { useMutation, type UseQueryResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import type { Role, RoleSwitchStatus, UserResponse } from '@/api/schema';
import { useApi, useAuth } from '@/providers/AuthProvider';
import { useServices } from '@/providers/services-context';

import type { Mutation } from './types';
import { useScreenQuery } from './use-screen-query';
import { useUserMutation } from './use-user';

export function useRoleStatus(): UseQueryResult<RoleSwitchStatus> {
  const api = useApi();
  return useScreenQuery({
    queryKey: ['role-status'],
    queryFn: () => unwrapResponse(api.GET('/me/role')),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useSwitchRole(role: Role): Mutation<UserResponse> {
  const api = useApi();
  return useUserMutation(() => unwrapResponse(api.PUT('/me/role', { body: { role } })));
}

export function useExportAccount(): Mutation<void> {
  const api = useApi();
  const { documentExport } = useServices();
  return useMutation({
    async mutationFn() {
      const accountData = await unwrapResponse(api.GET('/me/export'));
      await documentExport.shareJson('aangan-data.json', JSON.stringify(accountData, null, 2));
    },
  });
}

export function useDeleteAccount(): Mutation<void> {
  const { api, endSession } = useAuth();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/me')),
    onSuccess: endSession,
  });
}
