import { screen } from '@testing-library/react-native';

import { sendOffer } from '@dev/support/accounts';
import { listItems } from '@tests/support/accounts';
import {
  enterText,
  pressButton,
  pressCard,
  pressRole,
  renderApp,
  restartApp,
} from '@tests/support/app';
import { createAppliedJob, createOfferedJob } from '@tests/support/hiring';
import { network } from '@tests/support/network';

describe('editor', () => {
  async function openEditor(jobOverrides) {
    const { homeowner, job } = await createAppliedJob(jobOverrides);
    const services = await renderApp(homeowner);
    await pressCard(job.title);
    await pressButton('Make an offer');
    await screen.findByLabelText('Pay');
    return { homeowner, job, services };
  }

  async function signAndSend() {
    await pressButton('Sign and send');
    await pressButton('Yes, sign');
  }

  it("prefills the job's hours, and the expected pay limited to the budget", async () => {
    await openEditor({ budgetMax: 10000 });

    expect(screen.getByLabelText('Pay')).toHaveDisplayValue('10000');
    expect(screen.getByText('2.5 hours')).toBeVisible();
  });

  it('previews the edited terms', async () => {
    await openEditor();
    await enterText('Special terms', 'Diwali bonus');
    await pressButton('Start date');
    await enterText('Date picker', '2099-02-16');

    await pressRole('radio', 'Preview');

    expect(await screen.findByText('Diwali bonus')).toBeVisible();
    expect(screen.getByText('16 February 2099')).toBeVisible();
  });

  it('resumes a saved draft', async () => {
    const { job, services } = await openEditor();
    await enterText('Pay', '11500');
    await pressButton('Save as draft');
    await screen.findByText('Draft');

    await restartApp(services);
    await pressCard(job.title);
    await pressButton('Finish your offer');

    expect(await screen.findByLabelText('Pay')).toHaveDisplayValue('11500');
  });

  it('hides weekly offs and holidays for pay per visit', async () => {
    const labelPattern = /Days off each week|Paid holidays a year/;
    await openEditor();
    expect(screen.getAllByText(labelPattern)).toHaveLength(2);

    await pressRole('radio', 'Per visit');

    expect(screen.queryAllByText(labelPattern)).toHaveLength(0);
  });

  it('shows a workload note only above 48 hours a week', async () => {
    await openEditor({
      schedule: { days: [1, 2, 3, 4, 5, 6], shifts: [{ startHour: 9, endHour: 17 }] },
    });
    expect(screen.queryByText(/hours a week/)).toBeNull();

    await pressButton('More: Hours a day');

    expect(await screen.findByText(/This is 51 hours a week/)).toBeVisible();
  });

  it('sends one version on a retry after a lost response', async () => {
    const { homeowner } = await openEditor();
    network.dropNextResponse(/^POST \/agreements\/.+\/send$/);
    await signAndSend();
    await screen.findByText('Try again when online');

    await signAndSend();

    await screen.findByText('Version 1');
    expect(await listItems(homeowner, '/me/agreements')).toMatchObject([{ status: 'sent' }]);
  });
});

describe('sent offer', () => {
  it('is withdrawn by the homeowner', async () => {
    const { homeowner, professional, job } = await createOfferedJob();
    await renderApp(homeowner);
    await pressCard(job.title);
    await pressButton('See offer');

    await pressButton('Take back');
    await screen.findByText('Take back this offer?');
    await pressButton('Take back');

    expect(await screen.findByText('Taken back')).toBeVisible();
    expect(await listItems(professional, '/me/agreements')).toMatchObject([
      { status: 'withdrawn' },
    ]);
  });

  it('is declined with a reason by the professional', async () => {
    const { homeowner, professional } = await createOfferedJob();
    await renderApp(professional);
    await pressButton('You have an offer');

    await pressButton('Say no');
    await pressRole('radio', 'The pay is too low');
    await pressButton('Send my answer');

    expect(await screen.findByText('Offer declined')).toBeVisible();
    expect(await listItems(homeowner, '/me/agreements')).toMatchObject([
      { declineReason: 'pay_too_low' },
    ]);
  });

  it('asks before leaving with an unsent decline note', async () => {
    const { professional } = await createOfferedJob();
    await renderApp(professional);
    await pressButton('You have an offer');
    await pressButton('Say no');
    await enterText('Note (optional)', 'I can come for 12,000');
    await pressButton('Close');

    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeVisible();
  });

  it('cannot be signed if it is superseded during the confirmation', async () => {
    const { homeowner, professional, application } = await createOfferedJob();
    await renderApp(professional);
    await pressButton('You have an offer');
    await pressButton('Accept and sign');
    await sendOffer(homeowner, application.id, { salary: 9000 });

    await pressButton('Yes, sign');

    await screen.findByText('This offer has changed or is no longer open.');
    expect(await screen.findByText(/There is a newer version/)).toBeVisible();
    expect(await listItems(professional, '/me/agreements')).toMatchObject([
      { status: 'sent' },
      { status: 'superseded' },
    ]);
  });
});
