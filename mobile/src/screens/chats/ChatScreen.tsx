import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { ConversationResponse } from '@/api/schema';
import { ActionButton } from '@/components/ActionButton';
import { QueryPlaceholder } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { IconButton } from '@/components/ui/IconButton';
import { Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useConversation } from '@/hooks/use-conversations';
import { useUnblockUser } from '@/hooks/use-moderation';
import type { ScreenProps } from '@/navigation/types';
import { SPACING } from '@/theme';

import { ChatLinks, ChatTitle } from './ChatHeader';
import { ChatMenu } from './ChatMenu';
import { Composer } from './composer/Composer';
import { MessageList } from './messages/MessageList';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactNode {
  const { t } = useTranslation();
  const query = useConversation(route.params.conversationId);
  // A link to another conversation changes the parameters of the open screen, hence the key.
  if (query.data) return <Conversation key={query.data.id} conversation={query.data} />;
  return (
    <Screen title={t('tabs.Chats')}>
      <ScrollBody>
        <QueryPlaceholder query={query} />
      </ScrollBody>
    </Screen>
  );
}

function Conversation({ conversation }: { conversation: ConversationResponse }): ReactNode {
  const { t } = useTranslation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isOtherDeleted = conversation.otherParty.displayName === null;
  return (
    <Screen
      title={<ChatTitle conversation={conversation} />}
      headerEnd={
        !isOtherDeleted && (
          <IconButton
            icon="more-vertical"
            label={t('chat.menu')}
            onPress={() => setIsMenuVisible(!isMenuVisible)}
          />
        )
      }
    >
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.body}>
        <ChatLinks conversation={conversation} />
        <MessageList conversation={conversation} />
        {conversation.canSend ? (
          <Composer conversation={conversation} />
        ) : (
          <Stack gap="sm" style={styles.closedFooter}>
            <ClosedNotice conversation={conversation} />
          </Stack>
        )}
        <ChatMenu
          conversation={conversation}
          isVisible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

function ClosedNotice({ conversation }: { conversation: ConversationResponse }): ReactNode {
  const { t } = useTranslation();
  const { otherParty, isBlockedByMe } = conversation;
  const unblockUser = useUnblockUser(otherParty.id);
  if (otherParty.displayName === null)
    return <Notice tone="muted" message={t('errors.user_deleted')} />;
  if (!isBlockedByMe) return <Notice tone="muted" message={t('errors.user_blocked')} />;
  return (
    <>
      <Notice tone="muted" icon="slash" message={t('block.blockedNotice')} />
      <ActionButton
        variant="outline"
        label={t('block.unblock')}
        mutation={unblockUser}
        successMessage={t('block.unblocked')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  closedFooter: { padding: SPACING.md },
});
