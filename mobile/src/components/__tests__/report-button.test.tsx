import { screen } from '@testing-library/react-native';

import { unwrapResponse } from '@/api/client';
import { enterText, pressButton, pressCard, pressRole, renderApp } from '@tests/support/app';
import { createAppliedJob, createOpenJob } from '@tests/support/hiring';

async function sendReport(reporter, buttonLabel) {
  await pressButton(buttonLabel);
  await pressRole('radio', 'Fake profile or job');
  await pressButton('Send report');
  await screen.findByText('Thank you. We have your report.');
  return (await unwrapResponse(reporter.api.GET('/me/export'))).records.reports;
}

/** Returns the signed-in reporter. */
async function enterUnsentNote() {
  const { professional, job } = await createOpenJob();
  await renderApp(professional);
  await pressCard(job.title);
  await pressButton('Report this job');
  await enterText('Note (optional)', 'They asked for a deposit');
  await pressButton('Close');
  return professional;
}

it('reports a job', async () => {
  const { professional, job } = await createOpenJob();
  await renderApp(professional);
  await pressCard(job.title);

  expect(await sendReport(professional, 'Report this job')).toMatchObject([
    { targetUserId: job.owner.id },
  ]);
});

it('reports a profile', async () => {
  const { homeowner, professional, job } = await createAppliedJob();
  await renderApp(homeowner);
  await pressCard(job.title);
  await pressCard('Lakshmi Gowda');

  expect(await sendReport(homeowner, 'Report this profile')).toMatchObject([
    { targetUserId: professional.id },
  ]);
});

it('asks before leaving the screen with an unsent note', async () => {
  await enterUnsentNote();

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeVisible();
});

it('leaves the screen without a question after the note is sent', async () => {
  const professional = await enterUnsentNote();
  await sendReport(professional, 'Report this job');

  await pressButton('Back');

  expect(await screen.findByText('Hello, Lakshmi Gowda')).toBeVisible();
});
