import { screen } from '@testing-library/react-native';

import { unwrapResponse } from '@/api/client';
import { getDateInIndia } from '@/lib/dates';
import { endAgreement } from '@dev/support/accounts';
import { pressButton, pressCard, pressRole, renderApp } from '@tests/support/app';
import { createHiredJob } from '@tests/support/hiring';

async function endAgreementInApp(account) {
  await renderApp(account);
  await pressRole('tab', 'Settings');
  await pressButton('Agreements');
  await pressCard('Signed');
  await pressButton('End agreement');
  await pressRole('radio', 'Another reason');
  await pressButton('Confirm');
}

it('ends an agreement after the other party has blocked the user', async () => {
  const { homeowner, professional } = await createHiredJob();
  await unwrapResponse(
    homeowner.api.PUT('/blocks/{userId}', { params: { path: { userId: professional.id } } }),
  );

  await endAgreementInApp(professional);

  expect(await screen.findByText('Ended')).toBeVisible();
});

it.each([
  ['homeowner', 'professional'],
  ['professional', 'homeowner'],
])('ends an agreement after the %s has deleted their account', async (deletedRole, otherRole) => {
  const records = await createHiredJob();
  await unwrapResponse(records[deletedRole].api.DELETE('/me'));

  await endAgreementInApp(records[otherRole]);

  expect(await screen.findByText('Ended')).toBeVisible();
});

it('brings forward the last day that the other party scheduled', async () => {
  const { homeowner, professional, agreement } = await createHiredJob({ noticeDays: 30 });
  await endAgreement(homeowner, agreement.id, getDateInIndia(20));

  await endAgreementInApp(professional);

  expect(await screen.findByText('Ended')).toBeVisible();
});
