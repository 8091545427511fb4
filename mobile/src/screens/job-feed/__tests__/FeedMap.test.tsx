import { screen, waitFor } from '@testing-library/react-native';

import { createJob } from '@dev/support/accounts';
import { createProfessional, getLocation } from '@tests/support/accounts';
import { pressButton, pressCard, pressRole, renderApp } from '@tests/support/app';
import { createOpenJob } from '@tests/support/hiring';
import { getMapMessages, sendPageMessage } from '@tests/support/map';

async function openFeedMap(professional) {
  await renderApp(professional);
  await pressButton('Map');
}

function getOverlays() {
  return getMapMessages('setOverlays').at(-1).overlays;
}

it('marks a job at its approximate location', async () => {
  const { professional, job } = await createOpenJob();

  await openFeedMap(professional);

  await waitFor(() =>
    expect(getOverlays().markers.items).toEqual([
      { id: job.id, location: job.approximateLocation },
    ]),
  );
});

it('keeps the filters of the list', async () => {
  const { homeowner, professional } = await createOpenJob();
  const driverJob = await createJob(homeowner, { category: 'driver', title: 'Weekend driver' });
  await renderApp(professional);

  await pressRole('radio', 'Driver');
  await pressButton('Map');

  await waitFor(() => expect(getOverlays().markers.items).toMatchObject([{ id: driverJob.id }]));
});

it("draws the professional's radius", async () => {
  await openFeedMap(await createProfessional());

  await waitFor(() =>
    expect(getOverlays().circle).toEqual({ center: getLocation(1), radiusKm: 5 }),
  );
});

it('shrinks the circle to the distance filter', async () => {
  await openFeedMap(await createProfessional());

  await pressButton('Pay and distance');
  await pressRole('radio', '2 km');
  await pressButton('Show jobs');

  await waitFor(() => expect(getOverlays().circle.radiusKm).toBe(2));
});

it('opens a job from the sheet of a tapped marker', async () => {
  const { professional, job } = await createOpenJob();
  await openFeedMap(professional);

  await sendPageMessage({ type: 'markerPress', markerIds: [job.id] });
  await pressCard(job.title);

  expect(await screen.findByText(job.description)).toBeOnTheScreen();
});

it('says when no job matches', async () => {
  await openFeedMap(await createProfessional());

  expect(await screen.findByText('No jobs found')).toBeOnTheScreen();
});
