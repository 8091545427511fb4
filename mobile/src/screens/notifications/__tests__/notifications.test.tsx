import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressCard, renderApp } from '@tests/support/app';
import { createAppliedJob, createOfferedJob } from '@tests/support/hiring';

it('opens Applicants from an application notification', async () => {
  const { homeowner } = await createAppliedJob();
  await renderApp(homeowner);
  await pressButton('Notifications');

  await pressCard('Lakshmi Gowda applied for your job');

  expect(await screen.findByRole('button', { name: 'Shortlist' })).toBeVisible();
});

it('opens the agreement from an offer notification', async () => {
  const { professional } = await createOfferedJob();
  await renderApp(professional);
  await pressButton('Notifications');

  await pressCard('Ananya Rao sent you an offer');

  expect(await screen.findByRole('button', { name: 'Accept and sign' })).toBeVisible();
});

it('clears the bell count when all notifications are marked as read', async () => {
  const bellWithCount = { name: 'Notifications', value: { text: '1' } };
  const { homeowner } = await createAppliedJob();
  await renderApp(homeowner);
  await screen.findByRole('button', bellWithCount);

  await pressButton('Notifications');
  await pressButton('Mark all as read');
  await pressButton('Back');

  await screen.findByRole('button', { name: 'Notifications' });
  await waitFor(() => expect(screen.queryByRole('button', bellWithCount)).not.toBeOnTheScreen());
});
