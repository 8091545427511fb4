import { screen } from '@testing-library/react-native';

import { getLocation } from '@tests/support/accounts';
import { pressButton, pressCard, pressRole, renderApp } from '@tests/support/app';
import { createHiredJob, createOpenJob } from '@tests/support/hiring';
import { findMapMessage } from '@tests/support/map';

it('shows only the approximate area of a job before the hire', async () => {
  const { professional, job } = await createOpenJob();
  await renderApp(professional);

  await pressCard(job.title);

  expect((await findMapMessage('setOverlays')).overlays).toEqual({
    circle: { center: job.approximateLocation, radiusKm: 0.7 },
  });
});

it('shows the exact pin of a job after the hire', async () => {
  const { professional, job } = await createHiredJob();
  await renderApp(professional);

  await pressRole('tab', /My applications/);
  await pressRole('radio', /Hired/);
  await pressCard(job.title);

  expect((await findMapMessage('setOverlays')).overlays).toEqual({ pin: getLocation() });
});

it('opens a full-screen map with controls', async () => {
  const { professional, job } = await createOpenJob();
  await renderApp(professional);
  await pressCard(job.title);

  await pressButton('Open the map');

  expect(await screen.findByRole('button', { name: 'Go back to the place' })).toBeOnTheScreen();
});
