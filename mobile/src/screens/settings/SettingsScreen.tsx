import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ScrollBody } from '@/components/ScrollBody';
import { Card } from '@/components/ui/Card';
import { PageHeading } from '@/components/ui/Headings';
import { Row, Stack } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { UserAvatar } from '@/components/UserAvatar';
import { useSignOut } from '@/hooks/use-auth-mutations';
import { useCurrentUser } from '@/hooks/use-user';
import type { TabScreenProps } from '@/navigation/types';

import { LanguageRow } from './LanguageRow';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const signOut = useSignOut();
  return (
    <ScrollBody>
      <PageHeading title={t('tabs.Settings')} />
      <Card>
        <Row gap="md">
          <UserAvatar user={user} size={56} />
          <Stack isFlexible>
            <Text variant="cardTitle">{user.displayName}</Text>
            <Text variant="caption" color="muted">
              {user.areaLabel}
            </Text>
          </Stack>
        </Row>
      </Card>
      <Card>
        {user.role === 'professional' && (
          <ListRow
            icon="user"
            title={t('profileEditor.title')}
            onPress={() => navigation.navigate('ProfileEditor')}
          />
        )}
        <ListRow
          icon="file-text"
          tone="purple"
          title={t('agreements.title')}
          onPress={() => navigation.navigate('Agreements')}
        />
        <LanguageRow />
        <ListRow
          icon="shield"
          tone="green"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </Card>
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
      <Stack>
        <Text variant="caption" color="muted" isCentered>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
        <Text variant="caption" color="muted" isCentered>
          {t('settings.placeCredit')}
        </Text>
      </Stack>
    </ScrollBody>
  );
}
