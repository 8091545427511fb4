import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useOwnProfile } from '@/hooks/use-professionals';

export function ProfessionalRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile } = useOwnProfile();
  return (
    <>
      <ListRow
        icon="user"
        title={t('profileEditor.title')}
        onPress={() => navigation.navigate('ProfileEditor')}
      />
      <ListRow
        icon="check-decagram"
        tone="green"
        title={t('kyc.title')}
        subtitle={
          profile && (profile.isVerified ? t('profile.verified') : t('profile.notVerified'))
        }
        onPress={() => navigation.navigate('Kyc')}
      />
    </>
  );
}
