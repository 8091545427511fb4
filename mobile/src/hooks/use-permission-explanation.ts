import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useConfirm } from '@/components/ui/ConfirmProvider';

type Permission = 'camera' | 'microphone' | 'location';

/** Returns a function that explains a denied permission and offers the system's settings. */
export function usePermissionExplanation(): (permission: Permission) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async function explainPermission(permission) {
    const isConfirmed = await confirm({
      title: t('permissions.title'),
      message: t(`permissions.${permission}`),
      confirmLabel: t('permissions.openSettings'),
    });
    if (isConfirmed) await Linking.openSettings();
  };
}
