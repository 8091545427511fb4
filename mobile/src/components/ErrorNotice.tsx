import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/i18n/translate-error';

import { Notice } from './ui/Notice';

interface ErrorNoticeProps {
  error: Error | null;
  /** A form's errors. The invalid field may be scrolled out of view, so the notice says so. */
  fieldErrors?: object;
}

export function ErrorNotice({ error, fieldErrors = {} }: ErrorNoticeProps): ReactNode {
  const { t } = useTranslation();
  const hasInvalidField = Object.keys(fieldErrors).length > 0;
  if (!hasInvalidField && !error) return null;
  return (
    <Notice
      tone="red"
      icon="alert-circle"
      message={hasInvalidField ? t('validation.checkFields') : translateError(error)}
    />
  );
}
