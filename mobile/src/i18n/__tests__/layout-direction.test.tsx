import { screen, waitFor } from '@testing-library/react-native';
import { t } from 'i18next';

import { createFakeLayoutDirection } from '@dev/stand-ins/layout-direction';
import { pressRole, renderApp, restartApp } from '@tests/support/app';

async function chooseLanguage(nativeName, language) {
  await pressRole('radio', nativeName);
  await waitFor(() =>
    expect(screen.getByText(t('onboarding.languageTitle', { lng: language }))).toBeVisible(),
  );
}

it('has the right direction after Hindi, Urdu and Hindi again', async () => {
  const { layoutDirection } = await renderApp();
  const directions = [];

  for (const [nativeName, language] of [
    ['हिन्दी', 'hi'],
    ['اردو', 'ur'],
    ['हिन्दी', 'hi'],
  ]) {
    await chooseLanguage(nativeName, language);
    directions.push(layoutDirection.isRightToLeft());
  }

  expect(directions).toEqual([false, true, false]);
});

it('reloads once on a host that ignores the direction', async () => {
  const layoutDirection = { ...createFakeLayoutDirection(), reloadApp: jest.fn() };
  const services = await renderApp(undefined, { layoutDirection });
  await chooseLanguage('اردو', 'ur');

  await restartApp(services);

  expect(await screen.findByRole('radio', { name: 'اردو' })).toBeChecked();
  expect(layoutDirection.reloadApp).toHaveBeenCalledTimes(1);
});
