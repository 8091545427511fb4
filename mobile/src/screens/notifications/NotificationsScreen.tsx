import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationResponse } from '@/api/schema';
import { ActionButton } from '@/components/ActionButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useMarkNotificationsRead, useNotifications } from '@/hooks/use-notifications';
import { getNotificationRoute } from '@/navigation/notification-links';
import type { ScreenProps } from '@/navigation/types';

import { NotificationCard } from './NotificationCard';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation();
  const query = useNotifications();
  const markRead = useMarkNotificationsRead();
  const hasUnread = Boolean(query.data?.unreadCount);

  function openNotification({ id, kind, refId, read }: NotificationResponse): void {
    if (!read) markRead.mutate({ ids: [id] });
    navigation.dispatch(CommonActions.navigate(...getNotificationRoute(kind, refId)));
  }

  return (
    <Screen title={t('notifications.title')}>
      <PagedList
        query={query}
        header={
          hasUnread && (
            <ActionButton
              isCompact
              variant="outline"
              icon="check"
              label={t('notifications.markAllRead')}
              mutation={markRead}
            />
          )
        }
        renderItem={(notification) => (
          <NotificationCard
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={{
          icon: 'bell',
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyMessage'),
        }}
      />
    </Screen>
  );
}
