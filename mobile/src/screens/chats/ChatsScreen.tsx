import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/PagedList';
import { PageHeading } from '@/components/ui/Headings';
import { useConversations } from '@/hooks/use-conversations';
import { useCurrentUser } from '@/hooks/use-user';
import type { TabScreenProps } from '@/navigation/types';

import { ConversationRow } from './ConversationRow';

export function ChatsScreen({ navigation }: TabScreenProps<'Chats'>): ReactNode {
  const { t } = useTranslation();
  const query = useConversations();
  const role = useCurrentUser().role ?? 'homeowner';
  return (
    <PagedList
      query={query}
      header={<PageHeading title={t('tabs.Chats')} />}
      renderItem={(conversation) => (
        <ConversationRow
          conversation={conversation}
          onPress={() => navigation.navigate('Chat', { conversationId: conversation.id })}
        />
      )}
      emptyState={{
        icon: 'message-circle',
        title: t('chats.emptyTitle'),
        message: t(`chats.${role}.emptyMessage`),
        action: {
          icon: 'search',
          label: t(`chats.${role}.emptyAction`),
          onPress: () => navigation.navigate('Home'),
        },
      }}
    />
  );
}
