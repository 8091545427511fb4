import { unwrapResponse } from '@/api/client';

import {
  acceptOffer,
  createAccount,
  createApplication,
  createJob,
  sendOffer,
} from '../../support/accounts';
import type { Scene, SceneContext } from '../scene';

export async function createScenes({
  apiUrl,
  homeowner,
  applicant,
  professional,
}: SceneContext): Promise<Scene[]> {
  const { items: jobs } = await unwrapResponse(
    homeowner.api.GET('/me/jobs', { params: { query: { status: ['open'] } } }),
  );
  const job = jobs.findLast(({ category }) => category === 'cook')!;
  const application = await createApplication(applicant, job.id);
  const offer = await sendOffer(homeowner, application.id, {
    specialTerms: "One month's pay as a Diwali bonus.",
  });
  const hiredJob = await createJob(homeowner, { title: 'Morning cook for my parents' });
  const hiredApplication = await createApplication(applicant, hiredJob.id);
  const agreement = await acceptOffer(
    applicant,
    (await sendOffer(homeowner, hiredApplication.id)).id,
  );
  const location = { lat: 26.85, lng: 80.95 };
  const newHomeowner = await createAccount(apiUrl, {
    role: 'homeowner',
    displayName: 'Meera',
    location,
  });
  const newProfessional = await createAccount(apiUrl, {
    role: 'professional',
    displayName: 'Savita',
    location,
  });

  const homeownerScenes: Scene[] = [
    { name: 'home' },
    { name: 'post-job', path: 'post-job?category=cook' },
    {
      name: 'post-job-errors',
      path: 'post-job',
      interact: ({ t, pressButton }) => pressButton(t('jobEditor.post')),
    },
    {
      name: 'post-job-hour',
      path: 'post-job',
      interact: ({ t, pressButton }) => pressButton(t('schedule.from')),
    },
    { name: 'my-jobs', path: 'my-jobs' },
    { name: 'applicants', path: `jobs/${job.id}/applicants` },
    { name: 'professional-search', path: 'nearby/cook' },
    { name: 'professional-profile', path: `professionals/${applicant.id}` },
    {
      name: 'invitation',
      path: `professionals/${professional.id}`,
      interact: ({ t, pressButton }) => pressButton(t('invitation.invite')),
    },
    { name: 'agreement-editor', path: `applications/${application.id}/offer` },
    {
      name: 'agreement-preview',
      path: `applications/${application.id}/offer`,
      interact: ({ page, t }) =>
        page.getByRole('radio', { name: t('agreementEditor.preview') }).click(),
    },
    { name: 'agreement-sent', path: `agreements/${offer.id}` },
    { name: 'agreement-signed', path: `agreements/${agreement.id}` },
    { name: 'agreements', path: 'agreements' },
    { name: 'notifications', path: 'notifications' },
    { name: 'privacy-notice', path: 'privacy' },
  ];
  const professionalScenes: Scene[] = [
    { name: 'job-feed' },
    { name: 'job-feed-offline', interact: ({ page }) => page.context().setOffline(true) },
    { name: 'job-feed-filters', interact: ({ t, pressButton }) => pressButton(t('feed.filters')) },
    { name: 'job-detail', path: `jobs/${job.id}` },
    {
      name: 'apply',
      path: `jobs/${job.id}`,
      interact: ({ t, pressButton }) => pressButton(t('job.apply')),
    },
    { name: 'profile-editor', path: 'profile' },
    { name: 'settings', path: 'settings' },
  ];
  const applicantScenes: Scene[] = [
    { name: 'my-applications', path: 'my-applications' },
    { name: 'job-detail-hired', path: `jobs/${hiredJob.id}` },
    { name: 'agreement-offer', path: `agreements/${offer.id}` },
    {
      name: 'agreement-confirm',
      path: `agreements/${offer.id}`,
      interact: ({ t, pressButton }) => pressButton(t('agreement.accept')),
    },
    {
      name: 'agreement-decline',
      path: `agreements/${offer.id}`,
      interact: ({ t, pressButton }) => pressButton(t('agreement.decline')),
    },
  ];
  return [
    { name: 'home-empty', account: newHomeowner },
    { name: 'job-feed-empty', account: newProfessional },
    ...homeownerScenes.map((scene) => ({ ...scene, account: homeowner })),
    ...professionalScenes.map((scene) => ({ ...scene, account: professional })),
    ...applicantScenes.map((scene) => ({ ...scene, account: applicant })),
  ];
}
