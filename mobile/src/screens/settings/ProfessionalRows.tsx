import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/ErrorNotice';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useOwnProfile, useUpdateWorkPreferences } from '@/hooks/use-professionals';

export function ProfessionalRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile } = useOwnProfile();
  const updatePreferences = useUpdateWorkPreferences();
  // A switch moves at once, and moves back if the request fails.
  const preferences = {
    ...profile,
    ...(updatePreferences.isPending && updatePreferences.variables),
  };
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
      <ListRow
        icon="calendar"
        title={t('week.title')}
        onPress={() => navigation.navigate('MyWeek')}
      />
      {profile && (
        <SwitchRow
          icon="search"
          label={t('settings.lookingForWork')}
          hint={t('settings.lookingForWorkHint')}
          value={preferences.isLookingForWork === true}
          onChange={(isLookingForWork) => updatePreferences.mutate({ isLookingForWork })}
        />
      )}
      {preferences.isLookingForWork && (
        <SwitchRow
          icon="bell"
          label={t('settings.jobAlerts')}
          hint={t('settings.jobAlertsHint')}
          value={preferences.hasJobAlerts === true}
          onChange={(hasJobAlerts) => updatePreferences.mutate({ hasJobAlerts })}
        />
      )}
      <ErrorNotice error={updatePreferences.error} />
    </>
  );
}
