import { changeLanguage } from 'i18next';

import { ApiError } from '@/api/errors';

import hindiCatalog from '../locales/hi.json';
import { translateError } from '../translate-error';

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';

it("interpolates the error's parameters", () => {
  const error = new ApiError('otp_incorrect', '', { remainingAttemptCount: 3 });
  expect(translateError(error)).toBe('Wrong code. Tries left: 3');
});

it.each([
  [1, '1 second'],
  [61, '2 minutes'],
  [3599, '1 hour'],
  [3601, '2 hours'],
])('rounds a retryAfterSeconds of %d up to %s', (retryAfterSeconds, expected) => {
  const error = new ApiError('rate_limited', '', { retryAfterSeconds });
  expect(translateError(error)).toBe(`Too many tries. Try again in ${expected}.`);
});

it('uses the selected language', async () => {
  await changeLanguage('hi');
  expect(translateError(new ApiError('offline', ''))).toBe(hindiCatalog.errors.offline);
});

it('returns the generic message for a code from a newer server', () => {
  expect(translateError(new ApiError('unknown_code', 'detail'))).toBe(GENERIC_MESSAGE);
});

it('returns the generic message for a programming error', () => {
  expect(translateError(new TypeError('job is undefined'))).toBe(GENERIC_MESSAGE);
});
