import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/ToastHost';
import { useCurrentUser } from '@/hooks/use-user';

export function GrievanceRow(): ReactNode {
  const { t } = useTranslation();
  const { grievanceEmail } = useCurrentUser();

  function composeMail(): void {
    Linking.openURL(`mailto:${grievanceEmail}`).catch(() =>
      showToast(t('settings.noMailApp'), 'error'),
    );
  }

  return (
    <ListRow
      icon="mail"
      tone="amber"
      title={t('settings.grievance')}
      subtitle={grievanceEmail}
      onPress={composeMail}
    />
  );
}
