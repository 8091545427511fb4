import { act, screen, waitFor } from '@testing-library/react-native';
import { t } from 'i18next';

import { createJob, generatePhoneNumber } from '@dev/support/accounts';
import { pressButton, pressRole, renderApp, restartApp } from '@tests/support/app';
import { createAppliedJob, createOpenJob } from '@tests/support/hiring';
import { network } from '@tests/support/network';
import {
  completeLocationByGps,
  completeRoleAndName,
  completeSignIn,
} from '@tests/support/onboarding';
import { dumpStorage, waitUntilStored } from '@tests/support/storage';

/** Starts the app as `account`, and waits until its first screen's list with `job` is stored. */
async function renderAppWithCache(account, job) {
  const services = await renderApp(account);
  await screen.findByText(job.title);
  await waitUntilStored(job.title);
  return services;
}

afterEach(() => jest.restoreAllMocks());

describe('persisted cache', () => {
  it('shows the lists under the offline banner after a restart', async () => {
    const { professional, job } = await createAppliedJob();
    const services = await renderAppWithCache(professional, job);
    await pressRole('tab', 'My applications');
    await screen.findByRole('button', { name: 'Take back' });

    await act(() => network.setOnline(false));
    await restartApp(services);

    expect(await screen.findByText(job.title)).toBeVisible();
    expect(screen.getByText('You are offline')).toBeVisible();
    await pressRole('tab', 'My applications');
    expect(await screen.findByRole('button', { name: 'Take back' })).toBeVisible();
  });

  it('refreshes a cached list on reconnect', async () => {
    const { homeowner, professional, job } = await createOpenJob();
    const services = await renderAppWithCache(professional, job);
    await createJob(homeowner, { title: 'Weekend cook' });
    await act(() => network.setOnline(false));
    await restartApp(services);
    await screen.findByText(job.title);

    await act(() => network.setOnline(true));

    expect(await screen.findByText('Weekend cook')).toBeVisible();
  });

  it('shows Home before any response arrives', async () => {
    const { homeowner, job } = await createOpenJob();
    const services = await renderAppWithCache(homeowner, job);

    jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
    await restartApp(services);

    expect(await screen.findByText(job.title)).toBeVisible();
  });
});

describe('end of a session', () => {
  it("leaves nothing of the account for the phone's next user", async () => {
    const { homeowner, job } = await createOpenJob();
    const accountPattern = new RegExp(`Ananya|${homeowner.id}|${job.title}`);
    await renderAppWithCache(homeowner, job);

    await pressButton('Settings');
    await pressButton('Sign out');
    await screen.findByText('Sign out of Aangan?');
    await pressButton('Sign out');
    await pressButton('Continue in English');
    expect(await dumpStorage()).not.toMatch(accountPattern);
    await completeSignIn(generatePhoneNumber());
    await completeRoleAndName('homeowner', 'Bhavna');
    await completeLocationByGps();

    expect(await screen.findByText('No jobs yet')).toBeVisible();
    expect(screen.queryByText(accountPattern, { includeHiddenElements: true })).toBeNull();
  });

  it('returns to sign-in without the token or the cache after a 401', async () => {
    const { homeowner, job } = await createOpenJob();
    const services = await renderAppWithCache(homeowner, job);

    await homeowner.api.DELETE('/auth/session');
    await restartApp(services);

    expect(await screen.findByText('Choose your language')).toBeVisible();
    await waitFor(async () => expect(await dumpStorage()).not.toContain(job.title));
    expect(await services.tokenStorage.readToken()).toBeNull();
  });
});

it("applies a language change to the screens and to the server's notifications", async () => {
  const { homeowner } = await createAppliedJob();
  await renderApp(homeowner);
  await pressButton('Settings');

  await pressButton('Language');
  await pressRole('radio', 'தமிழ்');
  await pressButton(t('notifications.title', { lng: 'ta' }));

  expect(await screen.findByText(/Lakshmi Gowda.*\p{Script=Tamil}/u)).toBeVisible();
});
