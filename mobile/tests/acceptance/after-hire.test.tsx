import { screen, waitFor } from '@testing-library/react-native';

import { formatDate, getDateInIndia, getTodayInIndia } from '@/lib/dates';
import { ISO_WEEKDAYS } from '@/lib/schedule';
import {
  createApplication,
  createJob,
  endAgreement,
  sendOffer,
  writeReference,
} from '@dev/support/accounts';
import { createHomeowner, createProfessional, listItems } from '@tests/support/accounts';
import {
  enterText,
  pressButton,
  pressCard,
  pressRole,
  renderApp,
  restartApp,
  switchAccount,
} from '@tests/support/app';
import { createAppliedJob, createHiredJob } from '@tests/support/hiring';
import { network } from '@tests/support/network';

async function openAgreement(otherPartyName, groupName = /Current/) {
  await pressRole('tab', 'Settings');
  await pressButton('Agreements');
  await pressRole('radio', groupName);
  await pressCard(otherPartyName);
}

async function createClashingJob() {
  return createJob(await createHomeowner('Farah Khan'), { title: 'Breakfast cook' });
}

test('fuller terms reach the professional, on screen and spoken', async () => {
  const { homeowner, professional, job } = await createAppliedJob();
  await renderApp(homeowner);
  await pressCard(job.title);
  await pressButton('Make an offer');

  await pressButton('More terms (optional)');
  await pressRole('checkbox', 'Rotis');
  await pressRole('radio', '5');
  await pressRole('switch', 'Meals given');
  await pressButton('Sign and send');
  await pressButton('Yes, sign');
  await screen.findByText('Version 1');
  const { speech } = await switchAccount(professional);
  await pressButton('You have an offer');
  await pressButton('Listen');

  expect(screen.getByText('Day 5 of each month')).toBeVisible();
  expect(speech.spokenTexts[0]).toMatch(/Duties: Rotis[^]*Meals given: Yes/);
});

test('a signed agreement stays in force while its amendment waits', async () => {
  const { homeowner } = await createHiredJob();
  await renderApp(homeowner);
  await openAgreement('Lakshmi Gowda');

  await pressButton('Change terms');
  await enterText('Pay', '13000');
  await pressButton('Sign and send');
  await pressButton('Yes, sign');

  expect(await screen.findByText('What changes')).toBeVisible();
  expect(await listItems(homeowner, '/me/agreements')).toMatchObject([
    { version: 2, status: 'sent' },
    { version: 1, status: 'accepted' },
  ]);
});

test('accepting an amendment replaces the signed version', async () => {
  const { homeowner, professional, application } = await createHiredJob();
  await sendOffer(homeowner, application.id, { salary: 13000 });
  await renderApp(professional);

  await pressButton('You have an offer');
  expect(await screen.findByText('₹11,000 a month')).toHaveStyle({
    textDecorationLine: 'line-through',
  });
  await pressButton('Accept and sign');
  await pressButton('Yes, sign');

  expect(await screen.findByRole('button', { name: 'End agreement' })).toBeVisible();
  expect(await listItems(homeowner, '/me/agreements')).toMatchObject([
    { version: 2, status: 'accepted' },
    { version: 1, status: 'superseded' },
  ]);
});

test('a professional ends an agreement with the agreed notice', async () => {
  const { professional } = await createHiredJob({ noticeDays: 15 });
  await renderApp(professional);
  await openAgreement('Ananya Rao');

  await pressButton('End agreement');
  await pressRole('radio', 'Moving away');
  await pressButton('Confirm');

  expect(await screen.findByText(`${formatDate(getDateInIndia(15))} Moving away`)).toBeVisible();
});

test('marking a visit as done offers to post the job again', async () => {
  const { homeowner, job } = await createHiredJob({ payPeriod: 'visit', weeklyOffs: [] });
  await renderApp(homeowner);
  await openAgreement('Lakshmi Gowda');

  await pressButton('Mark as done');
  await pressButton('Confirm');
  await pressButton('Post again');

  expect(await screen.findByLabelText('Job title')).toHaveDisplayValue(job.title);
});

test('a reference stays hidden until both parties have written one', async () => {
  const { homeowner, professional, agreement } = await createHiredJob();
  await endAgreement(homeowner, agreement.id);
  await writeReference(homeowner, agreement.id, ['punctual']);
  await renderApp(professional);
  await openAgreement('Ananya Rao', /Past/);

  await pressRole('checkbox', 'Pays on time');
  expect(screen.queryByText('Comes on time')).toBeNull();
  await pressRole('radio', 'Yes');
  await pressButton('Send reference');

  expect(await screen.findByText('Comes on time')).toBeVisible();
});

describe('after references both ways', () => {
  let records;

  beforeEach(async () => {
    records = await createHiredJob();
    await endAgreement(records.homeowner, records.agreement.id);
    await writeReference(records.homeowner, records.agreement.id, ['punctual']);
    await writeReference(records.professional, records.agreement.id, ['pays_on_time']);
    records.job = await createJob(records.homeowner, { title: 'Evening cook' });
  });

  test("Job Detail shows the homeowner's tags", async () => {
    await renderApp(await createProfessional());

    await pressCard('Evening cook');

    expect(await screen.findByText('Pays on time · 1')).toBeVisible();
  });

  test("an applicant's card shows their hires and tags", async () => {
    await createApplication(records.professional, records.job.id);
    await renderApp(records.homeowner);

    await pressCard('Evening cook');

    expect(await screen.findByText('1 hire on Aangan')).toBeVisible();
    expect(screen.getByText('Comes on time · 1')).toBeVisible();
  });
});

test('My Week opens offline after a restart', async () => {
  const { professional } = await createHiredJob({
    startDate: getTodayInIndia(),
    workingDays: ISO_WEEKDAYS,
    weeklyOffs: [],
  });
  const services = await renderApp(professional);
  await screen.findByText('Shifts today: 1');

  network.setOnline(false);
  await restartApp(services);
  await pressButton('My week');

  expect(await screen.findByText('7:00 am – 9:30 am')).toBeVisible();
});

test('Job Detail warns of a clash', async () => {
  const { professional } = await createHiredJob();
  const job = await createClashingJob();
  await renderApp(professional);

  await pressCard(job.title);

  expect(await screen.findByText('At this time you already work for Ananya Rao.')).toBeVisible();
});

test('an offer warns of a clash', async () => {
  const { professional } = await createHiredJob();
  const otherHomeowner = await createHomeowner('Farah Khan');
  const application = await createApplication(professional, (await createJob(otherHomeowner)).id);
  await sendOffer(otherHomeowner, application.id);
  await renderApp(professional);

  await pressButton('You have an offer');

  expect(await screen.findByText('At this time you already work for Ananya Rao.')).toBeVisible();
});

test('the feed can show only the jobs that fit', async () => {
  const { homeowner, professional } = await createHiredJob();
  const clashingJob = await createClashingJob();
  await createJob(homeowner, {
    title: 'Evening cook',
    schedule: { days: [1], shifts: [{ startHour: 18, endHour: 20 }] },
  });
  await renderApp(professional);
  await screen.findByText(clashingJob.title);

  await pressButton('Pay and distance');
  await pressRole('switch', 'Only jobs that fit my week');
  await pressButton('Show jobs');

  await waitFor(() => expect(screen.queryByText(clashingJob.title)).toBeNull());
  expect(await screen.findByText('Evening cook')).toBeVisible();
});

test('a job alert opens the new job', async () => {
  const professional = await createProfessional({ hasJobAlerts: true });
  const job = await createJob(await createHomeowner());
  await waitFor(
    async () => expect(await listItems(professional, '/notifications')).toHaveLength(1),
    { timeout: 60_000, interval: 500 },
  );
  await renderApp(professional);

  await pressButton('Notifications');
  await pressCard('New job near you');

  expect(await screen.findByText(job.description)).toBeVisible();
});

test('a professional who is not looking for work leaves the search', async () => {
  const [homeowner, professional] = [await createHomeowner(), await createProfessional()];
  await renderApp(professional);
  expect(await listItems(homeowner, '/professionals')).toHaveLength(1);

  await pressRole('tab', 'Settings');
  await pressRole('switch', 'Looking for work');

  await waitFor(async () => expect(await listItems(homeowner, '/professionals')).toEqual([]));
});
