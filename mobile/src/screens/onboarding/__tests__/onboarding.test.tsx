import { act, screen } from '@testing-library/react-native';

import { createFakeLocationService } from '@dev/stand-ins/location';
import { createMemoryTokenStorage } from '@dev/stand-ins/token-storage';
import { generatePhoneNumber, signIn } from '@dev/support/accounts';
import { API_URL } from '@tests/support/accounts';
import { enterText, pressButton, pressCard, renderApp, restartApp } from '@tests/support/app';
import { completeRoleAndName, requestCode } from '@tests/support/onboarding';
import { waitUntilStored } from '@tests/support/storage';

function convertToBengaliDigits(text) {
  return text.replace(/\d/g, (digit) => '০১২৩৪৫৬৭৮৯'[digit]);
}

function createWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

/** Returns the code that the server sent. */
async function openCodeStep(phone = generatePhoneNumber()) {
  await renderApp();
  await pressButton('Continue in English');
  return requestCode(phone);
}

async function openRoleStep(overrides) {
  const services = await renderApp(await signIn(API_URL), overrides);
  await screen.findByText('What do you need?');
  return services;
}

async function openLocationStep(locationOverrides) {
  const location = { ...createFakeLocationService(), ...locationOverrides };
  await openRoleStep({ location });
  await completeRoleAndName('homeowner', 'Ananya');
  await screen.findByText('Where do you live?');
}

afterEach(() => jest.useRealTimers());

describe('sign-in', () => {
  it('accepts a phone number and a code in Bengali digits', async () => {
    const code = await openCodeStep(convertToBengaliDigits(`0${generatePhoneNumber()}`));

    await enterText('6-digit code', convertToBengaliDigits(code));

    expect(await screen.findByText('What do you need?')).toBeVisible();
  });

  it('finds the code in a pasted SMS', async () => {
    const code = await openCodeStep();

    await enterText('6-digit code', `Valid for 5 minutes: ${code} is your Aangan code.`);

    expect(await screen.findByText('What do you need?')).toBeVisible();
  });

  it('replaces typed digits with a pasted code', async () => {
    const code = await openCodeStep();
    await enterText('6-digit code', '12');

    await enterText('6-digit code', `12${code}`);

    expect(await screen.findByText('What do you need?')).toBeVisible();
  });

  it('clears a wrong code and shows the remaining attempts', async () => {
    const code = await openCodeStep();

    await enterText('6-digit code', createWrongCode(code));

    expect(await screen.findByText('Wrong code. Tries left: 4')).toBeVisible();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('shows the lock duration after five wrong codes', async () => {
    const wrongCode = createWrongCode(await openCodeStep());
    for (const remainingCount of [4, 3, 2, 1]) {
      await enterText('6-digit code', wrongCode);
      await screen.findByText(`Wrong code. Tries left: ${remainingCount}`);
    }

    await enterText('6-digit code', wrongCode);

    expect(await screen.findByText('Too many wrong codes. Try again in 15 minutes.')).toBeVisible();
  });

  it('starts when the token storage is unreadable', async () => {
    const readToken = () => Promise.reject(new Error('Could not decrypt the value'));

    await renderApp(undefined, { tokenStorage: { ...createMemoryTokenStorage(null), readToken } });

    expect(await screen.findByText('Choose your language')).toBeVisible();
  });
});

describe('account setup', () => {
  it('requires consent', async () => {
    await openRoleStep();
    await pressCard('I want work');
    await enterText('Your name', 'Lakshmi');

    await pressButton('Continue');

    expect(await screen.findByText('Tick the box to continue.')).toBeVisible();
  });

  it('resumes at the first unanswered step after a restart', async () => {
    const services = await openRoleStep();
    await completeRoleAndName('professional', 'Lakshmi');
    await waitUntilStored('Lakshmi');

    await restartApp(services);

    expect(await screen.findByText('Where do you live?')).toBeVisible();
  });

  it('finishes with a typed area when the location permission is denied', async () => {
    await openLocationStep({ requestPermission: async () => false });
    await pressButton('Use my location');
    await screen.findByText(/Location is not allowed on this phone/);

    await enterText('Area', 'koraman');
    await pressButton(/^Koramangala/);
    await pressButton('Start');

    expect(await screen.findByText('Hello, Ananya')).toBeVisible();
  });

  it('asks for a typed area when the GPS call times out', async () => {
    await openLocationStep({ getCurrentLocation: () => new Promise(() => {}) });
    jest.useFakeTimers();

    await pressButton('Use my location');
    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(await screen.findByText(/We could not find your location/)).toBeVisible();
  });
});
