import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ErrorNotice } from '@/components/ErrorNotice';
import { ScrollBody } from '@/components/ScrollBody';
import { Card } from '@/components/ui/Card';
import { PageHeading, Section } from '@/components/ui/Headings';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useExportAccount } from '@/hooks/use-account';
import { useSignOut } from '@/hooks/use-auth-mutations';
import { useCurrentUser } from '@/hooks/use-user';
import type { TabScreenProps } from '@/navigation/types';

import { GrievanceRow } from './GrievanceRow';
import { IdentityCard } from './IdentityCard';
import { LanguageRow } from './LanguageRow';
import { MapCredits } from './MapCredits';
import { ProfessionalRows } from './ProfessionalRows';
import { ThemeRow } from './ThemeRow';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const isProfessional = useCurrentUser().role === 'professional';
  const exportAccount = useExportAccount();
  const signOut = useSignOut();
  return (
    <ScrollBody>
      <PageHeading title={t('tabs.Settings')} />
      <IdentityCard onPress={() => navigation.navigate('AccountDetails')} />
      <Card>
        {isProfessional && <ProfessionalRows />}
        <ListRow
          icon="file-text"
          tone="purple"
          title={t('agreements.title')}
          onPress={() => navigation.navigate('Agreements')}
        />
      </Card>
      <Section title={t('settings.appSection')}>
        <Card>
          <LanguageRow />
          <ThemeRow />
          <ListRow
            icon="bell"
            tone="amber"
            title={t('settings.phoneAlerts')}
            onPress={() => navigation.navigate('PushSettings')}
          />
        </Card>
      </Section>
      <Section title={t('settings.privacySection')}>
        <Card>
          <ListRow
            icon="slash"
            tone="red"
            title={t('blockedUsers.title')}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
          <ListRow
            icon="shield"
            tone="green"
            title={t('privacy.title')}
            onPress={() => navigation.navigate('PrivacyNotice')}
          />
          <GrievanceRow />
        </Card>
      </Section>
      <Section title={t('settings.accountSection')}>
        <Card>
          <ListRow
            icon="repeat"
            title={
              isProfessional ? t('roles.homeowner.switchTo') : t('roles.professional.switchTo')
            }
            onPress={() => navigation.navigate('SwitchRole')}
          />
          <ListRow
            icon="download"
            tone="green"
            title={t('settings.downloadData')}
            isPending={exportAccount.isPending}
            onPress={exportAccount.mutate}
          />
          <ErrorNotice error={exportAccount.error} />
          <ListRow
            icon="trash-2"
            tone="red"
            title={t('deleteAccount.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
      </Section>
      <ActionButton
        variant="outline"
        icon="log-out"
        label={t('settings.signOut')}
        mutation={signOut}
        confirmation={{
          title: t('settings.signOutTitle'),
          message: t('settings.signOutMessage'),
          confirmLabel: t('settings.signOut'),
          isDestructive: true,
        }}
      />
      <MapCredits />
      <Text variant="caption" color="muted" isCentered>
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </ScrollBody>
  );
}
