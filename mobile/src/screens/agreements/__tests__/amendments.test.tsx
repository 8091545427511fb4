import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { unwrapResponse } from '@/api/client';
import { acceptOffer, endAgreement } from '@dev/support/accounts';
import { pressButton, pressCard, renderApp } from '@tests/support/app';
import { createHiredJob, createOfferedJob } from '@tests/support/hiring';

function saveDraft({ homeowner, application, agreement }, salary) {
  const terms = { ...agreement.terms, salary };
  const body = { id: randomUUID(), applicationId: application.id, terms };
  return unwrapResponse(homeowner.api.POST('/agreements', { body }));
}

async function openAgreement(homeowner, statusLabel) {
  await renderApp(homeowner);
  await pressCard('Agreements');
  await pressCard(statusLabel);
}

it('starts from the signed terms, not from a draft saved before the hire', async () => {
  const records = await createOfferedJob({ salary: 11000 });
  await saveDraft(records, 9000);
  await acceptOffer(records.professional, records.agreement.id);
  await openAgreement(records.homeowner, 'Signed');

  await pressButton('Change terms');

  expect(await screen.findByLabelText('Pay')).toHaveDisplayValue('11000');
});

it('shows the optional terms that the signed version has', async () => {
  const { homeowner } = await createHiredJob({ hasMeals: true });
  await openAgreement(homeowner, 'Signed');

  await pressButton('Change terms');

  expect(await screen.findByRole('switch', { name: 'Meals given' })).toBeChecked();
});

it('disables changing the draft of an amendment after the agreement has ended', async () => {
  const records = await createHiredJob();
  await saveDraft(records, 13000);
  await endAgreement(records.professional, records.agreement.id);

  await openAgreement(records.homeowner, 'Draft');

  expect(await screen.findByRole('button', { name: 'Change offer', disabled: true })).toBeVisible();
});
