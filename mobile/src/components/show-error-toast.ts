import { translateError } from '@/i18n/translate-error';

import { showToast } from './ui/ToastHost';

export function showErrorToast(error: Error): void {
  showToast(translateError(error), 'error');
}
