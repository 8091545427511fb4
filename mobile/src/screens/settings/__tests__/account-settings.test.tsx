import { screen, waitFor } from '@testing-library/react-native';

import { unwrapResponse } from '@/api/client';
import { COLORS } from '@/theme';
import { createFakePushService } from '@dev/stand-ins/push';
import { createHomeowner, listItems } from '@tests/support/accounts';
import {
  enterText,
  pressButton,
  pressCard,
  pressRole,
  renderApp,
  restartApp,
} from '@tests/support/app';
import { createOpenJob } from '@tests/support/hiring';

async function openSettings(account, overrides = {}) {
  const services = await renderApp(account, overrides);
  await pressRole('tab', 'Settings');
  return services;
}

function fetchUser(account) {
  return unwrapResponse(account.api.GET('/me'));
}

it('saves a new name and area', async () => {
  const homeowner = await createHomeowner();
  await openSettings(homeowner);

  await pressCard('Name, photo and location');
  await enterText('Your name', 'Ananya R');
  await enterText('Area', 'Lucknow');
  await pressButton('Lucknow, Uttar Pradesh');
  await pressButton('Save');

  expect(await screen.findByText('Ananya R')).toBeVisible();
  expect((await fetchUser(homeowner)).location.lat).toBeCloseTo(26.8, 1);
});

it('keeps the dark theme after a restart', async () => {
  const services = await openSettings(await createHomeowner());

  await pressButton('Colours');
  await pressRole('radio', 'Dark');
  await restartApp(services);

  expect(await screen.findByText('Hello, Ananya Rao')).toHaveStyle({
    color: COLORS.dark.foreground.default,
  });
});

it('disables a push topic', async () => {
  const homeowner = await createHomeowner();
  await openSettings(homeowner);

  await pressButton('Phone alerts');
  await pressRole('switch', 'Messages');

  await waitFor(async () =>
    expect((await fetchUser(homeowner)).disabledPushTopics).toEqual(['messages']),
  );
  expect(screen.getByRole('switch', { name: 'Messages' })).not.toBeChecked();
});

it('removes the permission notice once alerts are allowed', async () => {
  await openSettings(await createHomeowner(), { push: createFakePushService() });
  await pressButton('Phone alerts');

  await pressButton('Allow alerts');

  await waitFor(() => expect(screen.queryByText(/cannot show alerts/)).toBeNull());
});

it('unblocks a user', async () => {
  const { homeowner, professional } = await createOpenJob();
  await homeowner.api.PUT('/blocks/{userId}', { params: { path: { userId: professional.id } } });
  await openSettings(homeowner);

  await pressButton('Blocked people');
  await pressButton('Unblock');

  expect(await screen.findByText('You have not blocked anyone')).toBeVisible();
  expect(await listItems(homeowner, '/blocks')).toEqual([]);
});

it('opens the job feed after a switch to the professional role', async () => {
  await openSettings(await createHomeowner());

  await pressButton('Switch to finding work');
  await pressButton('Switch now');

  expect(await screen.findByText('Jobs within 5 km of you')).toBeVisible();
});

it('names the open jobs that prevent a role switch', async () => {
  await openSettings((await createOpenJob()).homeowner);

  await pressButton('Switch to finding work');

  expect(await screen.findByText('First close your open jobs (1).')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Switch now' })).toBeNull();
});

it('shares the account data as a JSON file', async () => {
  const { homeowner, job } = await createOpenJob();
  const { documentExport } = await openSettings(homeowner);

  await pressButton('Download my data');

  await waitFor(() =>
    expect(documentExport.sharedFiles.get('aangan-data.json')).toContain(job.title),
  );
});

it('does not enable deletion for a wrong confirmation number', async () => {
  await openSettings(await createHomeowner());

  await pressButton('Delete account');
  await enterText(/to confirm/, '0000');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});
