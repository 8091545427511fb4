import { screen } from '@testing-library/react-native';

import { unwrapResponse } from '@/api/client';
import { sendOffer } from '@dev/support/accounts';
import { listItems } from '@tests/support/accounts';
import { enterText, pressButton, pressCard, pressRole, renderApp } from '@tests/support/app';
import { createHiredJob, createOpenJob } from '@tests/support/hiring';
import { waitUntilStored } from '@tests/support/storage';

function switchRole({ api }, role) {
  return unwrapResponse(api.PUT('/me/role', { body: { role } }));
}

async function openAgreement(statusLabel) {
  await pressRole('tab', 'Settings');
  await pressButton('Agreements');
  await pressCard(statusLabel);
}

describe('a former homeowner', () => {
  it('amends a signed agreement', async () => {
    const { homeowner, professional } = await createHiredJob();
    await switchRole(homeowner, 'professional');
    await renderApp(homeowner);
    await openAgreement('Signed');

    await pressButton('Change terms');
    await enterText('Pay', '13000');
    await pressButton('Sign and send');
    await pressButton('Yes, sign');

    await screen.findByText('What changes');
    expect(await listItems(professional, '/me/agreements')).toMatchObject([
      { status: 'sent', terms: { salary: 13000 } },
      { status: 'accepted' },
    ]);
  });

  it('opens the editor from a sent amendment', async () => {
    const { homeowner, application } = await createHiredJob();
    await sendOffer(homeowner, application.id, { salary: 13000 });
    await switchRole(homeowner, 'professional');
    await renderApp(homeowner);
    await openAgreement('Offer sent');

    await pressButton('Change offer');

    expect(await screen.findByLabelText('Pay')).toHaveDisplayValue('13000');
  });

  it('is not prompted to answer their own amendment', async () => {
    const { homeowner, application } = await createHiredJob();
    const amendment = await sendOffer(homeowner, application.id, { salary: 13000 });
    await switchRole(homeowner, 'professional');

    await renderApp(homeowner);

    await waitUntilStored(amendment.id);
    await screen.findByText('Finish your profile');
    expect(screen.queryByText('You have an offer')).toBeNull();
  });
});

describe('a former professional', () => {
  it('cannot apply from an old invitation', async () => {
    const { homeowner, professional, job } = await createOpenJob();
    await unwrapResponse(
      homeowner.api.POST('/jobs/{id}/invitations', {
        params: { path: { id: job.id } },
        body: { professionalId: professional.id },
      }),
    );
    await switchRole(professional, 'homeowner');
    await renderApp(professional);
    await pressButton('Notifications');

    await pressCard(job.title);

    expect(await screen.findByText('You cannot do this from your account.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
  });
});
