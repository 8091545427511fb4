import { screen } from '@testing-library/react-native';
import { t } from 'i18next';

import { unwrapResponse } from '@/api/client';
import { createFakeLocationService } from '@dev/stand-ins/location';
import { signIn } from '@dev/support/accounts';
import { API_URL } from '@tests/support/accounts';
import { enterText, pressButton, pressCard, renderApp } from '@tests/support/app';
import { findMapMessage, moveMap } from '@tests/support/map';
import { completeRoleAndName } from '@tests/support/onboarding';

const KORAMANGALA = { lat: 12.927, lng: 77.627 };
const PIN = { lat: 12.9281, lng: 77.6284 };

async function openLocationStepWithoutPermission() {
  const account = await signIn(API_URL);
  const location = { ...createFakeLocationService(), requestPermission: async () => false };
  await renderApp(account, { location });
  await screen.findByText('What do you need?');
  await completeRoleAndName('homeowner', 'Ananya Rao');
  await pressButton('Use my location');
  await screen.findByText(t('area.failures.denied'));
  return account;
}

async function finishOnboarding(account) {
  await pressButton(t('onboarding.finish'));
  await screen.findAllByRole('button', { name: 'Post a job' });
  return unwrapResponse(account.api.GET('/me'));
}

it('completes onboarding by pin alone', async () => {
  const account = await openLocationStepWithoutPermission();

  await pressButton('Choose on the map');
  await moveMap(PIN);
  await pressButton('Use this place');

  expect(await finishOnboarding(account)).toMatchObject({
    location: PIN,
    areaLabel: 'Koramangala, Bengaluru',
  });
});

it('completes onboarding by typed area alone', async () => {
  const account = await openLocationStepWithoutPermission();

  await enterText('Area', 'koramangala');
  await pressCard('Koramangala, Bengaluru');

  expect(await finishOnboarding(account)).toMatchObject({
    location: KORAMANGALA,
    areaLabel: 'Koramangala, Bengaluru',
  });
});

it('starts at the typed area', async () => {
  await openLocationStepWithoutPermission();

  await enterText('Area', 'koramangala');
  await pressButton('Choose on the map');

  expect((await findMapMessage('setCamera')).camera.center).toEqual(KORAMANGALA);
});

it('asks the user to zoom in before confirming', async () => {
  await openLocationStepWithoutPermission();
  await pressButton('Choose on the map');

  await moveMap(PIN, 10);

  expect(screen.getByText(t('map.picker.zoomIn'))).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use this place' })).toBeDisabled();
});

it('refuses a pin outside India', async () => {
  await openLocationStepWithoutPermission();
  await pressButton('Choose on the map');

  await moveMap({ lat: 24.86, lng: 67 });

  expect(screen.getByText(/works only in India/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use this place' })).toBeDisabled();
});

it('leaves the area unchanged when it is closed', async () => {
  await openLocationStepWithoutPermission();
  await enterText('Area', 'Luck');
  await pressButton('Choose on the map');
  await moveMap(PIN);

  await pressButton('Back');

  expect(screen.queryByText('Use this place')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Area')).toHaveDisplayValue('Luck');
});
