import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/ConfirmProvider';

/** Asks before leaving a changed form. Call the returned function to leave freely after a save. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isDisabled = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isDisabled.current ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function disableGuard() {
    isDisabled.current = true;
  };
}
