import { act, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { createFakePushService } from '@dev/stand-ins/push';
import { createJob } from '@dev/support/accounts';
import { listItems } from '@tests/support/accounts';
import { enterText, pressButton, pressCard, renderApp } from '@tests/support/app';
import { createAppliedJob, createOfferedJob, createOpenJob } from '@tests/support/hiring';

it('opens the offer when a tapped push launches the app', async () => {
  const { professional } = await createOfferedJob();
  const [{ id, kind, refId }] = await listItems(professional, '/notifications');
  const push = createFakePushService();

  push.tapPush({ id, kind, refId });
  await renderApp(professional, { push });

  expect(await screen.findByRole('button', { name: 'Accept and sign' })).toBeVisible();
});

it('opens the applicants when a push is tapped while the app runs', async () => {
  const { homeowner, job } = await createAppliedJob();
  const [{ id, kind, refId }] = await listItems(homeowner, '/notifications');
  const { push } = await renderApp(homeowner);
  await screen.findByText(job.title);

  await act(() => push.tapPush({ id, kind, refId }));

  expect(await screen.findByRole('button', { name: 'Make an offer' })).toBeVisible();
});

it('stays on Home when a push has no known data', async () => {
  const { homeowner, job } = await createAppliedJob();
  const push = createFakePushService();

  push.tapPush({ campaign: 1 });
  await renderApp(homeowner, { push });

  expect(await screen.findByText(job.title)).toBeVisible();
});

it('opens the notification list for a kind that only a newer server knows', async () => {
  const { homeowner } = await createAppliedJob();
  const [{ id, refId }] = await listItems(homeowner, '/notifications');
  const push = createFakePushService();

  push.tapPush({ id, kind: 'future_kind', refId });
  await renderApp(homeowner, { push });

  expect(await screen.findByText('Lakshmi Gowda applied for your job')).toBeVisible();
});

it('opens the notification list for a malformed refId', async () => {
  const { homeowner } = await createAppliedJob();
  const [{ id }] = await listItems(homeowner, '/notifications');
  const push = createFakePushService();

  push.tapPush({ id, kind: 'message', refId: 'list' });
  await renderApp(homeowner, { push });

  expect(await screen.findByText('Lakshmi Gowda applied for your job')).toBeVisible();
});

it('fills the notification list when the permission is denied', async () => {
  const { homeowner } = await createAppliedJob();
  const push = createFakePushService(undefined, 'blocked');
  await push.requestPermission();
  await renderApp(homeowner, { push });

  await pressButton('Notifications');

  expect(await screen.findByText('Lakshmi Gowda applied for your job')).toBeVisible();
});

describe('a push for another job, tapped while an application is being written', () => {
  beforeEach(async () => {
    const { homeowner, professional, job } = await createOpenJob();
    const otherJob = await createJob(homeowner, { title: 'Weekend cook' });
    const { push } = await renderApp(professional);
    await pressCard(job.title);
    await pressButton('Apply');
    await enterText('Note (optional)', 'I live nearby');

    await act(() => push.tapPush({ id: randomUUID(), kind: 'job_alert', refId: otherJob.id }));
    await screen.findByRole('heading', { name: otherJob.title });
  });

  it("hides the first job's sheet", () => {
    expect(screen.queryByText('Send application', { includeHiddenElements: true })).toBeNull();
  });

  it('keeps the note', async () => {
    await pressButton('Back');

    expect(await screen.findByDisplayValue('I live nearby')).toBeVisible();
  });
});
