import { screen } from '@testing-library/react-native';

import { createProfessional, getLocation, listItems } from '@tests/support/accounts';
import { pressButton, pressCard, pressRole, renderApp } from '@tests/support/app';
import { createOpenJob } from '@tests/support/hiring';

it("searches from an open job's location instead of the home", async () => {
  const { homeowner, job } = await createOpenJob({ location: getLocation(10) });
  await createProfessional({ displayName: 'Meena Kumari', northKm: 11 });
  await renderApp(homeowner);
  await pressButton(/Cook$/);
  await screen.findByText('Lakshmi Gowda');

  await pressRole('radio', job.title);

  expect(await screen.findByText('Meena Kumari')).toBeVisible();
  expect(screen.queryByText('Lakshmi Gowda')).toBeNull();
});

it('invites a professional to an open job', async () => {
  const { homeowner, professional, job } = await createOpenJob();
  await renderApp(homeowner);
  await pressButton(/Cook$/);
  await pressCard('Lakshmi Gowda');

  await pressButton('Invite to a job');
  await pressButton(job.title);

  await screen.findByText('Invitation sent');
  expect(await listItems(professional, '/notifications')).toMatchObject([
    { kind: 'job_invitation', refId: job.id },
  ]);
});
