import { useMutation } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import type { OtpSendResponse, OtpVerifyRequest } from '@/api/schema';
import { useApi, useAuth } from '@/providers/AuthProvider';

import type { Mutation } from './types';

export function useRequestOtp(): Mutation<OtpSendResponse, string> {
  const api = useApi();
  return useMutation({
    async mutationFn(phone) {
      try {
        return await unwrapResponse(api.POST('/auth/otp/request', { body: { phone } }));
      } catch (error) {
        // A valid code went out moments ago, perhaps for a request whose response was lost.
        if (!hasErrorCode(error, 'otp_resend_too_soon')) throw error;
        return { resendAfterSeconds: Number(error.params.retryAfterSeconds) };
      }
    },
  });
}

export function useVerifyOtp(): Mutation<void, OtpVerifyRequest> {
  const { api, startSession } = useAuth();
  return useMutation({
    async mutationFn(body) {
      const { token } = await unwrapResponse(api.POST('/auth/otp/verify', { body }));
      await startSession(token);
    },
  });
}

/**
 * Needs a connection: until the server revokes the login, it keeps pushing the account's
 * notifications to this phone.
 */
export function useSignOut(): Mutation<void> {
  const { api, endSession } = useAuth();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/auth/session')),
    onSuccess: endSession,
  });
}
