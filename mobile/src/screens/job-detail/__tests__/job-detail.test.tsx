import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { createJob } from '@dev/support/accounts';
import { pressButton, pressCard, renderApp } from '@tests/support/app';
import { createOpenJob } from '@tests/support/hiring';

it('offers Apply for a cached job that a push opens over an applied job', async () => {
  const { homeowner, professional, job } = await createOpenJob();
  const otherJob = await createJob(homeowner, { title: 'Weekend cook' });
  const { push } = await renderApp(professional);
  await pressCard(otherJob.title);
  await screen.findByRole('button', { name: 'Apply' });
  await pressButton('Back');
  await pressCard(job.title);
  await pressButton('Apply');
  await pressButton('Send application');
  await screen.findByRole('button', { name: 'Applied' });

  await act(() => push.tapPush({ id: randomUUID(), kind: 'job_alert', refId: otherJob.id }));

  await screen.findByRole('heading', { name: otherJob.title });
  expect(screen.getByRole('button', { name: 'Apply' })).toBeEnabled();
});
