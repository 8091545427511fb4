import { createAccount, createJob } from '../../support/accounts';
import type { Scene, SceneContext, SceneControls } from '../scene';

function openFeedMap({ t, pressButton }: SceneControls): Promise<void> {
  return pressButton(t('map.feed.showMap'));
}

async function openJobSheet(controls: SceneControls): Promise<void> {
  await openFeedMap(controls);
  await controls.page.frameLocator('iframe').getByRole('button').first().click();
}

function openPicker({ t, pressButton }: SceneControls): Promise<void> {
  return pressButton(t('map.picker.title'));
}

async function openPickerWithoutArea(controls: SceneControls): Promise<void> {
  await controls.page.getByLabel(controls.t('area.label'), { exact: true }).clear();
  await openPicker(controls);
}

function scrollToPreview({ page, t }: SceneControls): Promise<void> {
  return page.getByRole('button', { name: t('map.open') }).scrollIntoViewIfNeeded();
}

export async function createScenes({ apiUrl, professional }: SceneContext): Promise<Scene[]> {
  const homeowner = await createAccount(apiUrl, {
    role: 'homeowner',
    displayName: 'Farah Khan',
    location: { lat: 12.9279, lng: 77.6312 },
  });
  const professionalWithoutJobs = await createAccount(apiUrl, {
    role: 'professional',
    displayName: 'Sunita',
    location: { lat: 15.49, lng: 73.83 },
  });
  const jobPath = `jobs/${(await createJob(homeowner)).id}`;
  return [
    { name: 'map-picker', account: homeowner, path: 'post-job', interact: openPicker },
    {
      name: 'map-picker-india',
      account: homeowner,
      path: 'post-job',
      interact: openPickerWithoutArea,
    },
    { name: 'map-feed', account: professional, interact: openFeedMap },
    { name: 'map-feed-sheet', account: professional, interact: openJobSheet },
    { name: 'map-feed-empty', account: professionalWithoutJobs, interact: openFeedMap },
    { name: 'map-job-exact', account: homeowner, path: jobPath, interact: scrollToPreview },
    {
      name: 'map-job-approximate',
      account: professional,
      path: jobPath,
      interact: scrollToPreview,
    },
    {
      name: 'map-job-full-screen',
      account: professional,
      path: jobPath,
      interact: ({ t, pressButton }) => pressButton(t('map.open')),
    },
  ];
}
