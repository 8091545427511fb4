import { useMutation, type UseQueryResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import type { KycResponse } from '@/api/schema';
import { useApi } from '@/providers/AuthProvider';
import { useServices } from '@/providers/services-context';

import type { Mutation } from './types';
import { useScreenQuery } from './use-screen-query';

// Under `professionals`, because a result also changes the badge on the profile.
const KYC_QUERY_KEY = ['professionals', 'kyc'];

export function useKyc(): UseQueryResult<KycResponse> {
  const api = useApi();
  return useScreenQuery({
    queryKey: KYC_QUERY_KEY,
    queryFn: () => unwrapResponse(api.GET('/kyc')),
  });
}

/** Starts an attempt, or resumes the pending one, and returns the URL of its consent page. */
export function useStartKyc(): Mutation<string> {
  const api = useApi();
  const { apiUrl } = useServices();
  return useMutation({
    async mutationFn() {
      const { consentUrl } = await unwrapResponse(api.POST('/kyc/attempts'));
      return new URL(consentUrl, apiUrl).href;
    },
  });
}
