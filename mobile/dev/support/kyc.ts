import { unwrapResponse } from '@/api/client';
import type { KycStatus } from '@/api/schema';

import type { Account } from './accounts';

/** Starts or resumes the account's attempt, and chooses what the fake provider reports for it. */
export async function setKycResult(
  apiUrl: string,
  { api }: Account,
  status: KycStatus,
): Promise<void> {
  const { providerRef } = await unwrapResponse(api.POST('/kyc/attempts'));
  await fetch(`${apiUrl}/dev/kyc-results/${providerRef}`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ status }),
  });
}
