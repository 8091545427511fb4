import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgreementResponse } from '@/api/schema';
import { Button } from '@/components/ui/Button';

export function AmendButton({ agreement }: { agreement: AgreementResponse }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { applicationId } = agreement;
  if (applicationId === null) return null;
  return (
    <Button
      isCompact
      variant="outline"
      icon="edit-2"
      label={t('amendment.start')}
      onPress={() => navigation.navigate('AgreementEditor', { applicationId })}
    />
  );
}
