import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/App';
import type { Services } from '@/services/types';
import { clearAccountData } from '@/stores/account-data';
import { createFakeServices } from '@dev/stand-ins/services';
import type { Account } from '@dev/support/accounts';

import { API_URL } from './accounts';
import { network } from './network';

/** Starts the real app against the test server, signed in as `account` if one is given. */
export async function renderApp(
  account?: Pick<Account, 'token'>,
  overrides: Partial<Services> = {},
) {
  const services = {
    ...createFakeServices(API_URL, account?.token),
    connectivity: network.connectivity,
    ...overrides,
  };
  await render(<App services={services} />);
  return services;
}

/** Ends the app and starts it again on the same phone. */
export async function restartApp(services: Services) {
  await screen.unmount();
  await render(<App services={services} />);
}

/** Ends the app and starts it on the phone of another user. */
export async function switchAccount(
  account?: Pick<Account, 'token'>,
  overrides: Partial<Services> = {},
) {
  await screen.unmount();
  await clearAccountData(createFakeServices(API_URL));
  return renderApp(account, overrides);
}

/** Presses the last enabled match, which is in the topmost sheet if one is open. */
export async function pressRole(role: string, name: string | RegExp) {
  const elements = await screen.findAllByRole(role, { name, disabled: false });
  await userEvent.press(elements.at(-1)!);
}

export function pressButton(name: string | RegExp) {
  return pressRole('button', name);
}

/** Delivers two presses before the next render, as a busy phone does with a double tap. */
export async function doubleTapButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
  });
}

/** Presses the first card that shows `text`. A card's accessible name is all of its text. */
export async function pressCard(text: string | RegExp) {
  const [element] = await screen.findAllByText(text);
  await userEvent.press(element!);
}

export async function enterText(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
