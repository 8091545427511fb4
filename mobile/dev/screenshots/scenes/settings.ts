import type { KycStatus } from '@/api/schema';

import { createAccount, type Account } from '../../support/accounts';
import { setKycResult } from '../../support/kyc';
import type { Scene, SceneContext } from '../scene';

async function createProfessionalWithResults(
  apiUrl: string,
  results: KycStatus[],
): Promise<Account> {
  const account = await createAccount(apiUrl, {
    role: 'professional',
    displayName: 'Savita Pal',
    location: { lat: 25.6, lng: 85.1 },
  });
  for (const result of results) {
    await setKycResult(apiUrl, account, result);
    await account.api.GET('/kyc');
  }
  return account;
}

export async function createScenes({
  apiUrl,
  homeowner,
  professional,
}: SceneContext): Promise<Scene[]> {
  const newProfessional = await createProfessionalWithResults(apiUrl, []);
  await newProfessional.api.PUT('/blocks/{userId}', { params: { path: { userId: homeowner.id } } });
  const kycResults: Record<string, KycStatus[]> = {
    pending: ['pending'],
    verified: ['verified'],
    failed: ['failed'],
    locked: ['failed', 'failed', 'failed'],
  };
  const kycScenes = Object.entries(kycResults).map(async ([name, results]) => ({
    name: `kyc-${name}`,
    path: 'verify',
    account: await createProfessionalWithResults(apiUrl, results),
  }));
  return [
    { name: 'kyc', account: professional, path: 'verify' },
    {
      name: 'kyc-consent',
      account: newProfessional,
      path: 'verify',
      interact: ({ t, pressButton }) => pressButton(t('kyc.start')),
    },
    ...(await Promise.all(kycScenes)),
    { name: 'settings-details', account: homeowner, path: 'settings/details' },
    { name: 'settings-push', account: homeowner, path: 'settings/push' },
    { name: 'settings-blocked', account: newProfessional, path: 'settings/blocked' },
    { name: 'settings-role', account: homeowner, path: 'settings/role' },
    { name: 'settings-delete', account: homeowner, path: 'settings/delete' },
  ];
}
