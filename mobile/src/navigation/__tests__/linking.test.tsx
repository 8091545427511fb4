import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createHomeowner } from '@tests/support/accounts';
import { renderApp } from '@tests/support/app';
import { createOfferedJob } from '@tests/support/hiring';

async function launchFromLink(account, path) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`aangan://${path}`);
  await renderApp(account);
}

it('opens a linked agreement', async () => {
  const { professional, agreement } = await createOfferedJob();

  await launchFromLink(professional, `agreements/${agreement.id}`);

  expect(await screen.findByRole('button', { name: 'Accept and sign' })).toBeVisible();
});

it("shows another user's agreement as unavailable", async () => {
  const { agreement } = await createOfferedJob();

  await launchFromLink(await createHomeowner(), `agreements/${agreement.id}`);

  expect(await screen.findByText('This is no longer available.')).toBeVisible();
});

it.each([
  'jobs/3f2a',
  'jobs/%E0',
  'chats/list',
  'nearby/pilot',
  'post-job?category=pilot',
  'my-jobs?group=all',
])('opens Home for the malformed link %s', async (path) => {
  await launchFromLink(await createHomeowner(), path);

  expect(await screen.findByText('Hello, Ananya Rao')).toBeVisible();
});

it("opens Home for a link to the other role's screen", async () => {
  await launchFromLink(await createHomeowner(), 'profile');

  expect(await screen.findByText('Hello, Ananya Rao')).toBeVisible();
});
