import { screen } from '@testing-library/react-native';

import { unwrapResponse } from '@/api/client';
import { pressButton, pressCard, pressRole, renderApp } from '@tests/support/app';
import { createAppliedJob, createOpenJob } from '@tests/support/hiring';

async function sendReport(reporter, buttonLabel) {
  await pressButton(buttonLabel);
  await pressRole('radio', 'Fake profile or job');
  await pressButton('Send report');
  await screen.findByText('Thank you. We have your report.');
  return (await unwrapResponse(reporter.api.GET('/me/export'))).records.reports;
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
