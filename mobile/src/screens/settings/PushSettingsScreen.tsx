import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { PushTopic } from '@/api/schema';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { usePushPermission, useRequestPushPermission } from '@/hooks/use-push';
import { useCurrentUser, useUpdateUser } from '@/hooks/use-user';
import { getKeys, toggleItem } from '@/lib/collections';

const TOPIC_ICONS: Record<PushTopic, IconName> = {
  messages: 'message-circle',
  applications: 'user-plus',
  agreements: 'file-text',
  jobs: 'briefcase',
};

export function PushSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateUser = useUpdateUser();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  // A switch moves at once, and moves back if the request fails.
  const pendingTopics = updateUser.isPending ? updateUser.variables.disabledPushTopics : undefined;
  const disabledTopics = pendingTopics ?? user.disabledPushTopics;
  return (
    <Screen title={t('settings.phoneAlerts')}>
      <ScrollBody>
        {permission && permission !== 'granted' && (
          <>
            <Notice tone="amber" icon="bell-off" message={t('pushSettings.notAllowed')} />
            <Button
              icon="bell"
              label={t('pushSettings.allow')}
              onPress={permission === 'blocked' ? () => Linking.openSettings() : requestPermission}
            />
          </>
        )}
        <Card>
          {getKeys(TOPIC_ICONS).map((topic) => (
            <SwitchRow
              key={topic}
              icon={TOPIC_ICONS[topic]}
              label={t(`pushSettings.topics.${topic}`)}
              value={!disabledTopics.includes(topic)}
              onChange={() =>
                updateUser.mutate({ disabledPushTopics: toggleItem(disabledTopics, topic) })
              }
            />
          ))}
        </Card>
        <ErrorNotice error={updateUser.error} />
        <Text variant="caption" color="muted">
          {t('pushSettings.listNote')}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
