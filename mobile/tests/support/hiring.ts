import { acceptOffer, createApplication, createJob, sendOffer } from '@dev/support/accounts';

import { createHomeowner, createProfessional } from './accounts';
import { enterText, pressButton, pressRole } from './app';

export async function createOpenJob(jobOverrides = {}) {
  const [homeowner, professional] = await Promise.all([createHomeowner(), createProfessional()]);
  return { homeowner, professional, job: await createJob(homeowner, jobOverrides) };
}

export async function createAppliedJob(jobOverrides = {}) {
  const records = await createOpenJob(jobOverrides);
  return { ...records, application: await createApplication(records.professional, records.job.id) };
}

export async function createOfferedJob(termOverrides = {}) {
  const records = await createAppliedJob();
  return {
    ...records,
    agreement: await sendOffer(records.homeowner, records.application.id, termOverrides),
  };
}

export async function createHiredJob(termOverrides = {}) {
  const records = await createOfferedJob(termOverrides);
  return { ...records, agreement: await acceptOffer(records.professional, records.agreement.id) };
}

/** Opens Post Job from Home and fills in every required field. */
export async function fillJobForm({ budgetMin = '9000', budgetMax = '12000' } = {}) {
  await pressButton('Post a job');
  await pressRole('radio', 'Cook');
  await enterText('Job title', 'Evening cook');
  await enterText('About the job', 'Dinner for three people, six days a week.');
  await enterText('Lowest pay', budgetMin);
  await enterText('Highest pay', budgetMax);
  await enterText('Address', '12 Jacaranda Lane');
}
