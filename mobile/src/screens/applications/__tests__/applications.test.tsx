import { screen, waitFor } from '@testing-library/react-native';

import { listItems } from '@tests/support/accounts';
import { enterText, pressButton, pressCard, pressRole, renderApp } from '@tests/support/app';
import { createAppliedJob, createOpenJob } from '@tests/support/hiring';

describe('homeowner', () => {
  async function openApplicants() {
    const records = await createAppliedJob();
    await renderApp(records.homeowner);
    await screen.findByText('You have 1 new applicant');
    await pressCard(records.job.title);
    return records;
  }

  it('clears the unread count by opening Applicants', async () => {
    const { homeowner } = await openApplicants();
    await waitFor(async () => {
      expect(await listItems(homeowner, '/me/jobs')).toMatchObject([{ unreadApplicantCount: 0 }]);
    });

    await pressButton('Back');

    expect(await screen.findByText('What help do you need?')).toBeVisible();
    expect(screen.queryByText('1 new')).toBeNull();
  });

  it('shortlists an applicant', async () => {
    await openApplicants();

    await pressButton('Shortlist');
    await pressRole('radio', 'Shortlisted 1');

    expect(await screen.findByText('Lakshmi Gowda')).toBeVisible();
  });

  it('rejects an applicant after a confirmation', async () => {
    const { professional } = await openApplicants();

    await pressButton('Reject');
    await screen.findByText('Reject Lakshmi Gowda?');
    await pressButton('Reject');

    expect(await screen.findByText('No applicants here')).toBeVisible();
    expect(await listItems(professional, '/me/applications')).toMatchObject([
      { status: 'rejected' },
    ]);
  });
});

describe('professional', () => {
  async function applyWithNote(note) {
    const { professional, job } = await createOpenJob();
    await renderApp(professional);
    await pressCard(job.title);
    await pressButton('Apply');
    await enterText('Note (optional)', note);
    await pressButton('Send application');
    return professional;
  }

  it('applies with a note of 300 emoji', async () => {
    const note = '🙏'.repeat(300);

    const professional = await applyWithNote(note);

    await screen.findByRole('button', { name: 'Applied' });
    expect(await listItems(professional, '/me/applications')).toMatchObject([{ note }]);
  });

  it('keeps a note of 301 emoji, with an inline error', async () => {
    const note = '🙏'.repeat(301);

    await applyWithNote(note);

    expect(await screen.findByText('Use 300 letters or fewer.')).toBeVisible();
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(note);
  });

  it('withdraws an application after a confirmation', async () => {
    const { professional } = await createAppliedJob();
    await renderApp(professional);
    await pressRole('tab', 'My applications');

    await pressButton('Take back');
    await screen.findByText('Take back your application?');
    await pressButton('Take back');
    await pressRole('radio', 'Past 1');

    expect(await screen.findByText('Taken back')).toBeVisible();
  });
});
