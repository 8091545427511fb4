import { screen } from '@testing-library/react-native';

import { unwrapResponse } from '@/api/client';
import { createAccount } from '@dev/support/accounts';
import { API_URL, getLocation } from '@tests/support/accounts';
import { enterText, pressButton, pressRole, renderApp } from '@tests/support/app';

let professional;

beforeEach(async () => {
  professional = await createAccount(API_URL, {
    role: 'professional',
    displayName: 'Lakshmi',
    location: getLocation(),
  });
  await renderApp(professional);
  await pressButton('Finish your profile');
});

it('saves a new profile with a skill code and a free-text skill', async () => {
  await pressRole('checkbox', 'Cook');
  await pressRole('checkbox', 'Rotis');
  await pressButton('Add something else');
  await enterText('Name of the work', ' Pickles ');
  await pressButton('Add');
  await enterText('Expected pay', '11,000');
  await pressRole('radio', 'Night');

  await pressButton('Save');

  await screen.findByText('No jobs found');
  expect(await unwrapResponse(professional.api.GET('/me/professional-profile'))).toMatchObject({
    isComplete: true,
    categories: ['cook'],
    skills: ['rotis', 'Pickles'],
    expectedPay: 11000,
    availability: { shifts: [{ startHour: 22, endHour: 6 }] },
  });
});

it('shows an inline error for each missing field', async () => {
  await pressButton('Save');

  expect(await screen.findByText('Choose the kind of work.')).toBeVisible();
  expect(screen.getByText('Please fill this in.')).toBeVisible();
});
