import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { t } from 'i18next';

import { createFakeLocationService } from '@dev/stand-ins/location';
import { createFakePushService } from '@dev/stand-ins/push';
import { createJob, generatePhoneNumber } from '@dev/support/accounts';
import {
  API_URL,
  createHomeowner,
  createProfessional,
  getLocation,
  listItems,
} from '@tests/support/accounts';
import {
  enterText,
  pressButton,
  pressCard,
  pressRole,
  renderApp,
  switchAccount,
} from '@tests/support/app';
import {
  createAppliedJob,
  createOfferedJob,
  createOpenJob,
  fillJobForm,
} from '@tests/support/hiring';
import {
  completeLocationByGps,
  completeRoleAndName,
  completeSignIn,
} from '@tests/support/onboarding';

async function applyToJob(title: string) {
  await pressCard(title);
  await pressButton('Apply');
  await pressButton('Send application');
  await screen.findByRole('button', { name: 'Applied', disabled: true });
}

async function sendOfferFromHome(title: string) {
  await pressCard(title);
  await pressButton('Make an offer');
  await pressButton('Sign and send');
  await pressButton('Yes, sign');
  await screen.findByText('Version 1');
}

async function acceptOfferFromFeed() {
  await pressButton('You have an offer');
  await pressButton('Accept and sign');
  await pressButton('Yes, sign');
  await screen.findByText('Signed');
}

test('check 1: a new homeowner who chooses Tamil sees an empty Home in Tamil', async () => {
  await renderApp();

  await pressRole('radio', 'தமிழ்');
  await pressButton('தொடரவும்');
  await completeSignIn(generatePhoneNumber());
  await completeRoleAndName('homeowner', 'பிரியா');
  await completeLocationByGps();

  expect(await screen.findByText('இன்னும் வேலைகள் இல்லை')).toBeVisible();
  expect(
    screen.getByRole('button', { name: t('jobEditor.postTitle', { lng: 'ta' }) }),
  ).toBeVisible();
});

test('check 2: a lowest pay above the highest blocks saving with an inline error', async () => {
  const homeowner = await createHomeowner();
  await renderApp(homeowner);

  await fillJobForm({ budgetMin: '15,000', budgetMax: '10,000' });
  await pressButton('Post job');

  expect(await screen.findByText("The lowest pay can't be more than the highest.")).toBeVisible();
  expect(await listItems(homeowner, '/me/jobs')).toEqual([]);
});

test('check 3: a job 7 km away appears when the radius grows from 5 km to 10 km', async () => {
  const job = await createJob(await createHomeowner());
  await renderApp(await createProfessional({ northKm: 7 }));
  expect(await screen.findByText('No jobs found')).toBeVisible();

  await pressButton('Look further away');
  await fireEvent(await screen.findByLabelText('How far can you travel?'), 'valueChange', 10);
  await pressButton('Save');

  expect(await screen.findByText(job.title)).toBeVisible();
});

test('check 4: applying sends the homeowner a push and a notification', async () => {
  const homeowner = await createHomeowner();
  await renderApp(homeowner, { push: createFakePushService(homeowner.id) });
  await fillJobForm();
  await pressButton('Post job');
  await screen.findByText('0 applicants');

  await switchAccount(await createProfessional());
  await applyToJob('Evening cook');

  expect(await listItems(homeowner, '/notifications')).toMatchObject([{ kind: 'application' }]);
  await waitFor(async () => {
    const pushes = await (await fetch(`${API_URL}/dev/pushes/${homeowner.id}`)).json();
    expect(pushes).toMatchObject([{ title: 'Lakshmi Gowda applied for your job' }]);
  });
});

test('check 5: a double tap creates one application', async () => {
  const { professional, job } = await createOpenJob();
  await renderApp(professional);
  await pressCard(job.title);
  await pressButton('Apply');
  const sendButton = await screen.findByRole('button', { name: 'Send application' });

  await fireEvent.press(sendButton);
  await fireEvent.press(sendButton);

  expect(await screen.findByRole('button', { name: 'Applied' })).toBeDisabled();
  expect(await listItems(professional, '/me/applications')).toHaveLength(1);
});

test('check 9: signing by both parties hires the professional', async () => {
  const { homeowner, professional, job } = await createAppliedJob();

  await renderApp(homeowner);
  await sendOfferFromHome(job.title);
  await switchAccount(professional);
  await acceptOfferFromFeed();

  expect(await listItems(homeowner, '/me/agreements')).toMatchObject([
    {
      status: 'accepted',
      homeownerSignedAt: expect.any(String),
      professionalSignedAt: expect.any(String),
    },
  ]);
  expect(await listItems(professional, '/me/applications')).toMatchObject([
    { status: 'hired', job: { status: 'hired' } },
  ]);
  expect(await listItems(homeowner, '/notifications')).toMatchObject([
    { kind: 'agreement_accepted' },
    { kind: 'application' },
  ]);
});

test('check 10: changing a sent agreement supersedes it with version 2', async () => {
  const { homeowner, job } = await createOfferedJob();
  await renderApp(homeowner);
  await pressCard(job.title);
  await pressButton('See offer');

  await pressButton('Change offer');
  await enterText('Pay', '12,000');
  await pressButton('Sign and send');
  await pressButton('Yes, sign');

  expect(await screen.findByText('₹12,000')).toBeVisible();
  expect(await listItems(homeowner, '/me/agreements')).toMatchObject([
    { version: 2, status: 'sent' },
    { version: 1, status: 'superseded' },
  ]);
});

test('two new users complete a hire using only the app', async () => {
  const overrides = { location: createFakeLocationService(getLocation()) };
  async function completeOnboarding(role, displayName) {
    await pressButton('Continue in English');
    await completeSignIn(generatePhoneNumber());
    await completeRoleAndName(role, displayName);
    await completeLocationByGps();
  }

  const homeownerServices = await renderApp(undefined, overrides);
  await completeOnboarding('homeowner', 'Ananya');
  await fillJobForm();
  await pressButton('Post job');
  await screen.findByText('0 applicants');
  const professionalServices = await switchAccount(undefined, overrides);
  await completeOnboarding('professional', 'Lakshmi');
  await applyToJob('Evening cook');
  await switchAccount({ token: await homeownerServices.tokenStorage.readToken() });
  await sendOfferFromHome('Evening cook');
  await switchAccount({ token: await professionalServices.tokenStorage.readToken() });
  await acceptOfferFromFeed();

  expect(screen.getByText(/12 Jacaranda Lane/)).toBeVisible();
});
