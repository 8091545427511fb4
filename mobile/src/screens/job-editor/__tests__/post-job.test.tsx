import { act, screen } from '@testing-library/react-native';

import { createHomeowner, listItems } from '@tests/support/accounts';
import { enterText, pressButton, renderApp } from '@tests/support/app';
import { fillJobForm } from '@tests/support/hiring';
import { network } from '@tests/support/network';

let homeowner;

beforeEach(async () => {
  homeowner = await createHomeowner();
  await renderApp(homeowner);
});

it('saves amounts typed with Indic digits, a rupee sign and commas', async () => {
  await fillJobForm({ budgetMin: '१५०००', budgetMax: '₹ 1,20,000' });

  await pressButton('Post job');

  expect(await screen.findByText('₹15,000 – ₹1,20,000 a month')).toBeVisible();
});

it('keeps the form when the user answers the discard question with Stay', async () => {
  await fillJobForm();

  await pressButton('Back');
  await pressButton('Stay');

  expect(await screen.findByLabelText('Job title')).toHaveDisplayValue('Evening cook');
});

it('closes the form when the user answers the discard question with Leave', async () => {
  await fillJobForm();

  await pressButton('Back');
  await pressButton('Leave');

  expect(await screen.findByText('No jobs yet')).toBeVisible();
});

it('creates one job, with the latest values, on a retry after a lost response', async () => {
  await fillJobForm();
  network.dropNextResponse(/^POST \/jobs$/);
  await pressButton('Post job');
  await screen.findByText('Try again when online');

  await enterText('Job title', 'Dinner cook');
  await pressButton('Post job');

  await screen.findByText('0 applicants');
  expect(await listItems(homeowner, '/me/jobs')).toMatchObject([{ title: 'Dinner cook' }]);
});

it('keeps the form when posting fails offline', async () => {
  await fillJobForm();
  await act(() => network.setOnline(false));

  await pressButton('Post job');

  expect(await screen.findByText('Try again when online')).toBeVisible();
  expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Evening cook');
});
