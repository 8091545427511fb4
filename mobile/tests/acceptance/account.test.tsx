import { screen } from '@testing-library/react-native';

import { setKycResult } from '@dev/support/kyc';
import { API_URL, createProfessional } from '@tests/support/accounts';
import {
  enterText,
  pressButton,
  pressCard,
  pressRole,
  renderApp,
  switchAccount,
} from '@tests/support/app';
import { createAppliedJob, createHiredJob } from '@tests/support/hiring';
import { completeSignIn } from '@tests/support/onboarding';

async function openKycScreen() {
  await pressRole('tab', 'Settings');
  await pressButton('Aadhaar check');
}

async function completeKycAttempt(account, buttonLabel, status) {
  await pressButton(buttonLabel);
  await screen.findByRole('button', { name: 'Consent page' });
  await setKycResult(API_URL, account, status);
  await pressButton('Consent page');
}

async function deleteAccount() {
  await pressRole('tab', 'Settings');
  await pressButton('Delete account');
  const { children: instruction } = (await screen.findByText(/to confirm/)).props;
  await enterText(/to confirm/, instruction.match(/\d{4}/)[0]);
  await pressButton('Delete my account');
  await screen.findByText('Choose your language');
}

test('check 11: a verified result shows the badge on the applicant and the profile', async () => {
  const { homeowner, professional, job } = await createAppliedJob();
  await renderApp(professional);
  await openKycScreen();
  await completeKycAttempt(professional, 'Start the check', 'verified');
  await screen.findByText('You are verified');

  await switchAccount(homeowner);
  await pressCard(job.title);
  expect(await screen.findByText('Verified')).toBeVisible();
  await pressCard('Lakshmi Gowda');

  expect(await screen.findByText(/identity was checked with Aadhaar/)).toBeVisible();
  expect(screen.getByText('Verified')).toBeVisible();
});

test('check 11: three failed results lock the retry', async () => {
  const professional = await createProfessional();
  await renderApp(professional);
  await openKycScreen();

  for (const buttonLabel of ['Start the check', 'Try again', 'Try again']) {
    await completeKycAttempt(professional, buttonLabel, 'failed');
  }

  expect(await screen.findByText(/You can try again after/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('check 12: after a deletion, the same number starts an empty onboarding', async () => {
  const professional = await createProfessional();
  await renderApp(professional);
  await deleteAccount();

  await pressButton('Continue in English');
  await completeSignIn(professional.phone);

  expect(await screen.findByText('What do you need?')).toBeVisible();
});

test('check 12: the other party keeps the agreement with "Deleted user"', async () => {
  const { homeowner, professional } = await createHiredJob();
  await renderApp(professional);
  await deleteAccount();

  await switchAccount(homeowner);
  await pressCard('Agreements');
  await pressCard('Deleted user');

  expect(await screen.findByText('Version 1')).toBeVisible();
  expect(screen.getByText('Deleted user')).toBeVisible();
});
