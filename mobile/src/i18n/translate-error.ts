import { t } from 'i18next';

import { ApiError } from '@/api/errors';

export function translateError(error: unknown): string {
  const defaultValue = t('errors.internal_error');
  if (!(error instanceof ApiError)) return defaultValue;
  return t(`errors.${error.code}`, {
    ...error.params,
    duration: formatDuration(Number(error.params.retryAfterSeconds ?? 0)),
    // A newer server can send a code that this version of the app does not know.
    defaultValue,
  });
}

function formatDuration(seconds: number): string {
  if (seconds < 60) return t('duration.seconds', { count: seconds });
  const minutes = Math.ceil(seconds / 60);
  if (minutes < 60) return t('duration.minutes', { count: minutes });
  return t('duration.hours', { count: Math.ceil(minutes / 60) });
}
