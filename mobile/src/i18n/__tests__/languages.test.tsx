import { screen } from '@testing-library/react-native';
import i18next, { t } from 'i18next';

import { formatBudget, formatPay } from '@/lib/format-pay';
import { renderApp } from '@tests/support/app';

import { initializeI18n } from '..';
import { getDeviceLanguage, LANGUAGES } from '../languages';

it('offers 21 Indian languages, and English below them', async () => {
  await renderApp();

  expect(await screen.findAllByRole('radio')).toHaveLength(21);
  expect(screen.getByRole('button', { name: 'Continue in English' })).toBeVisible();
});

it.each([
  ['ml', 'ml'],
  ['fr', 'en'],
])('preselects for the phone language %s: %s', (languageCode, expected) => {
  jest
    .spyOn(jest.requireActual('expo-localization'), 'getLocales')
    .mockReturnValueOnce([{ languageCode }]);

  expect(getDeviceLanguage()).toBe(expected);
});

it('loads only the catalog in use', async () => {
  await initializeI18n('ta');

  expect(Object.keys(i18next.store.data)).toEqual(['ta']);
});

it.each(LANGUAGES)('writes an amount with Indian grouping in %s', async (language) => {
  await initializeI18n(language);

  expect(formatPay(120000, 'month')).toContain('₹1,20,000');
});

it.each(LANGUAGES)('has a plural form for each count in %s', async (language) => {
  await initializeI18n(language);

  for (const count of [0, 1, 2, 2.5, 11])
    expect(t('duration.hours', { count })).toContain(String(count));
});

it('isolates an amount in right-to-left text', async () => {
  await initializeI18n('ur');

  expect(formatPay(9000, 'month')).toContain('\u2068₹9,000\u2069');
});

it('isolates each bound of a pay range, so that the range reads right to left', async () => {
  await initializeI18n('ur');

  expect(formatBudget({ budgetMin: 9000, budgetMax: 12000, payPeriod: 'month' })).toContain(
    '\u200f\u2068₹9,000\u2069 – \u2068₹12,000\u2069',
  );
});
