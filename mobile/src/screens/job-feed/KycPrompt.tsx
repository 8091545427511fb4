import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useKyc } from '@/hooks/use-kyc';

/** Suggests verification to a professional who has never tried it. */
export function KycPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: kyc } = useKyc();
  if (!kyc?.isAvailable || kyc.status !== 'none') return null;
  return (
    <Card>
      <ListRow
        icon="check-decagram"
        tone="green"
        title={t('kyc.prompt')}
        onPress={() => navigation.navigate('Kyc')}
      />
    </Card>
  );
}
