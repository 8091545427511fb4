import type { ReactNode } from 'react';

import { translateError } from '@/i18n/translate-error';

import { Button, type ButtonProps } from './ui/Button';
import { useConfirm, type ConfirmOptions } from './ui/ConfirmProvider';
import { showToast } from './ui/ToastHost';

interface ActionButtonProps extends Omit<ButtonProps, 'onPress' | 'isPending'> {
  mutation: { isPending: boolean; mutateAsync: () => Promise<unknown> };
  /** Asked first, for an action that cannot be undone. */
  confirmation?: ConfirmOptions;
  successMessage?: string;
  onSuccess?: () => void;
}

/** A button that runs a mutation without input and reports the result in a toast. */
export function ActionButton({
  mutation,
  confirmation,
  successMessage,
  onSuccess,
  ...buttonProps
}: ActionButtonProps): ReactNode {
  const confirm = useConfirm();

  async function runAction(): Promise<void> {
    if (confirmation && !(await confirm(confirmation))) return;
    try {
      // Not mutate's callbacks: they are skipped if the result unmounts this button.
      await mutation.mutateAsync();
    } catch (error) {
      showToast(translateError(error), 'error');
      return;
    }
    if (successMessage) showToast(successMessage);
    onSuccess?.();
  }

  return <Button {...buttonProps} isPending={mutation.isPending} onPress={runAction} />;
}
