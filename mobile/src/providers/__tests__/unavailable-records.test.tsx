import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { unwrapResponse } from '@/api/client';
import { createProfessional } from '@tests/support/accounts';
import { pressButton, pressCard, pressRole, renderApp } from '@tests/support/app';
import { createOpenJob } from '@tests/support/hiring';
import { dumpStorage, waitUntilStored } from '@tests/support/storage';

it('removes a cached job from the phone once the server reports it as deleted', async () => {
  const { homeowner, professional, job } = await createOpenJob();
  await renderApp(professional);
  await pressCard(job.title);
  await waitUntilStored(job.description);
  await pressButton('Back');
  await unwrapResponse(homeowner.api.DELETE('/me'));

  await pressCard(job.title);

  await screen.findByText('This is no longer available.');
  await waitFor(async () => expect(await dumpStorage()).not.toContain(job.description));
});

it('offers neither a check nor a retry when an old eKYC push opens after a role switch', async () => {
  const { push } = await renderApp(await createProfessional());
  await screen.findByText('Get the Verified badge');
  await pressRole('tab', 'Settings');
  await pressButton('Switch to hiring help');
  await pressButton('Switch now');
  await screen.findByText('No jobs yet');

  await act(() => push.tapPush({ id: randomUUID(), kind: 'kyc_result' }));

  await screen.findByText('You cannot do this from your account.');
  expect(screen.queryByRole('button', { name: /Start the check|Try again/ })).toBeNull();
});
