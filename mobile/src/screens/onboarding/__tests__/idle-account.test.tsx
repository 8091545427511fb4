import { screen } from '@testing-library/react-native';

import { markAccountIdle } from '@dev/support/accounts';
import { API_URL, createHomeowner } from '@tests/support/accounts';
import { pressButton, renderApp } from '@tests/support/app';
import { completeSignIn } from '@tests/support/onboarding';

beforeEach(async () => {
  const { phone } = await createHomeowner('Ananya Rao');
  await markAccountIdle(API_URL, phone);
  await renderApp();
  await pressButton('Continue in English');
  await completeSignIn(phone);
});

it('asks about an idle account without showing its name', async () => {
  expect(await screen.findByText('Have you used Aangan before?')).toBeVisible();
  expect(screen.queryByText(/Ananya/, { includeHiddenElements: true })).toBeNull();
});

it('signs the owner in to their account', async () => {
  await pressButton('Yes, it is my account');

  expect(await screen.findByText('Hello, Ananya Rao')).toBeVisible();
});

it("starts onboarding for the number's new holder", async () => {
  await pressButton('No, start a new account');

  expect(await screen.findByText('What do you need?')).toBeVisible();
});
