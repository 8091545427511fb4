import { getDateInIndia, getTodayInIndia } from '@/lib/dates';

import {
  acceptOffer,
  createAccount,
  createApplication,
  createJob,
  endAgreement,
  saveProfile,
  sendOffer,
  writeReference,
  type Account,
} from '../../support/accounts';
import type { Scene, SceneContext } from '../scene';

const PUNE = { location: { lat: 18.507, lng: 73.807 }, areaLabel: 'Kothrud, Pune' };
const EVERY_DAY = { workingDays: [1, 2, 3, 4, 5, 6, 7], weeklyOffs: [] };

interface Hire {
  homeowner: Account;
  applicationId: string;
  agreementId: string;
}

export async function createScenes({ apiUrl }: SceneContext): Promise<Scene[]> {
  const cook = await createAccount(apiUrl, {
    role: 'professional',
    displayName: 'Sunita Jadhav',
    ...PUNE,
  });
  await saveProfile(cook);
  const terms = {
    ...EVERY_DAY,
    startDate: getTodayInIndia(),
    duties: ['rotis', 'vegetarian'],
    payDay: 5,
    noticeDays: 15,
    hasMeals: true,
  };

  async function hireCook(displayName: string, startHour: number): Promise<Hire> {
    const homeowner = await createAccount(apiUrl, { role: 'homeowner', displayName, ...PUNE });
    const schedule = {
      days: EVERY_DAY.workingDays,
      shifts: [{ startHour, endHour: startHour + 2.5 }],
    };
    const application = await createApplication(
      cook,
      (await createJob(homeowner, { ...PUNE, schedule })).id,
    );
    const agreement = await acceptOffer(
      cook,
      (await sendOffer(homeowner, application.id, terms)).id,
    );
    return { homeowner, applicationId: application.id, agreementId: agreement.id };
  }

  const morningHire = await hireCook('Neha Kulkarni', 7);
  const eveningHire = await hireCook('Rohan Mehta', 18);
  const referencedHire = await hireCook('Zoya Merchant', 11);
  const endedHire = await hireCook('Kevin Pinto', 14);
  const endingHire = await hireCook('Asha Nair', 21);
  await endAgreement(cook, endingHire.agreementId, getDateInIndia(15));
  await endAgreement(cook, referencedHire.agreementId);
  await endAgreement(cook, endedHire.agreementId);
  await writeReference(cook, referencedHire.agreementId, ['pays_on_time', 'respectful']);
  await writeReference(referencedHire.homeowner, referencedHire.agreementId, [
    'punctual',
    'skilled',
  ]);
  const amendment = await sendOffer(morningHire.homeowner, morningHire.applicationId, {
    ...terms,
    salary: 12500,
  });
  const clashingJob = await createJob(referencedHire.homeowner, PUNE);
  const { homeowner } = eveningHire;

  return [
    { name: 'work-week', account: cook, path: 'week' },
    { name: 'work-feed', account: cook },
    { name: 'work-clash', account: cook, path: `jobs/${clashingJob.id}` },
    { name: 'work-amendment', account: cook, path: `agreements/${amendment.id}` },
    { name: 'work-reference-form', account: cook, path: `agreements/${endedHire.agreementId}` },
    {
      name: 'work-references',
      account: referencedHire.homeowner,
      path: `agreements/${referencedHire.agreementId}`,
    },
    { name: 'work-reputation', account: homeowner, path: `professionals/${cook.id}` },
    {
      name: 'work-end',
      account: homeowner,
      path: `agreements/${eveningHire.agreementId}`,
      interact: ({ t, pressButton }) => pressButton(t('ending.end')),
    },
    {
      name: 'work-end-scheduled',
      account: endingHire.homeowner,
      path: `agreements/${endingHire.agreementId}`,
    },
    {
      name: 'work-more-terms',
      account: homeowner,
      path: `applications/${eveningHire.applicationId}/offer`,
      interact: ({ page, t }) =>
        page.getByText(t('terms.payDay'), { exact: true }).scrollIntoViewIfNeeded(),
    },
  ];
}
