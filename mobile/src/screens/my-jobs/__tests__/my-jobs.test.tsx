import { screen } from '@testing-library/react-native';

import { listItems } from '@tests/support/accounts';
import { enterText, pressButton, pressRole, renderApp } from '@tests/support/app';
import { createHiredJob, createOpenJob } from '@tests/support/hiring';

async function openMyJobs(homeowner) {
  await renderApp(homeowner);
  await pressRole('tab', 'My jobs');
}

it('lists an edited job with its new title', async () => {
  const { homeowner, job } = await createOpenJob();
  await openMyJobs(homeowner);

  await pressButton('Edit');
  await enterText('Job title', 'Weekend cook');
  await pressButton('Save');

  expect(await screen.findByText('Weekend cook')).toBeVisible();
  expect(screen.queryByText(job.title)).toBeNull();
});

it('moves a closed job to the Closed list', async () => {
  const { homeowner, job } = await createOpenJob();
  await openMyJobs(homeowner);

  await pressButton('Close');
  await pressButton('Close job');
  await screen.findByText('Nothing here yet');
  await pressRole('radio', 'Closed 1');

  expect(await screen.findByText(job.title)).toBeVisible();
});

it('postpones the expiry of a renewed job', async () => {
  const { homeowner, job } = await createOpenJob();
  await openMyJobs(homeowner);

  await pressButton('Renew');

  await screen.findByText('The job is open for 30 days');
  const [renewedJob] = await listItems(homeowner, '/me/jobs');
  expect(Date.parse(renewedJob.expiresAt)).toBeGreaterThan(Date.parse(job.expiresAt));
});

it('posts a hired job again as a new open job', async () => {
  const { homeowner, job } = await createHiredJob();
  await openMyJobs(homeowner);
  await pressRole('radio', 'Hired 1');

  await pressButton('Post again');
  await pressButton('Post job');

  await screen.findByText('0 applicants');
  expect(await listItems(homeowner, '/me/jobs')).toMatchObject([
    { title: job.title, status: 'open' },
    { id: job.id, status: 'hired' },
  ]);
});
