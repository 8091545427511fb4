import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { ConversationResponse } from '@/api/schema';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { UserAvatar } from '@/components/UserAvatar';
import { useIsTyping } from '@/hooks/use-conversations';
import { useQueuedMessages } from '@/hooks/use-messages';
import {
  formatMessageAge,
  getDeliveryStatus,
  getMessageText,
  type ChatMessage,
} from '@/lib/messages';
import { useChatStore } from '@/stores/chat';
import { createThemedStyles, SPACING } from '@/theme';

import { DeliveryMark } from './messages/DeliveryMark';
import { MESSAGE_TYPE_ICONS } from './messages/message-icons';
import { PartyName } from './PartyName';

interface ConversationRowProps {
  conversation: ConversationResponse;
  onPress: () => void;
}

export function ConversationRow({ conversation, onPress }: ConversationRowProps): ReactNode {
  const styles = useStyles();
  const { id, otherParty, jobTitle, unreadCount } = conversation;
  const message = useQueuedMessages(id).at(-1) ?? conversation.lastMessage;
  const isUnread = unreadCount > 0;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <UserAvatar user={otherParty} />
      <Stack isFlexible>
        <Row justify="space-between">
          <PartyName party={otherParty} />
          {message && (
            <Text
              variant={isUnread ? 'pill' : 'caption'}
              color={isUnread ? 'blue' : 'muted'}
              style={styles.time}
            >
              {formatMessageAge(message)}
            </Text>
          )}
        </Row>
        {jobTitle !== null && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {jobTitle}
          </Text>
        )}
        <Row>
          <Row isFlexible gap="xs">
            <ConversationPreview conversation={conversation} message={message} />
          </Row>
          <CountBadge count={unreadCount} fill="primary" />
        </Row>
      </Stack>
    </Pressable>
  );
}

function ConversationPreview({
  conversation,
  message,
}: {
  conversation: ConversationResponse;
  message: ChatMessage | null;
}): ReactNode {
  const { t } = useTranslation();
  const isTyping = useIsTyping(conversation.id);
  const draft = useChatStore(({ drafts }) => drafts[conversation.id]?.trim());
  const isUnread = conversation.unreadCount > 0;

  if (isTyping) return <Text color="blue">{t('chat.typing')}</Text>;
  if (draft && !isUnread) {
    return (
      <Text color="amber" numberOfLines={1}>
        {t('chats.draft', { text: draft })}
      </Text>
    );
  }
  if (!message) return null;
  const status = getDeliveryStatus(message, conversation);
  return (
    <>
      {status && <DeliveryMark status={status} />}
      {message.type !== 'text' && <Icon name={MESSAGE_TYPE_ICONS[message.type]} size={15} />}
      <Text
        variant={isUnread ? 'bodyStrong' : 'body'}
        color={isUnread ? 'default' : 'secondary'}
        numberOfLines={1}
      >
        {getMessageText(message) || t(`messageTypes.${message.type}`)}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The negative margins cancel the list's padding and gap, so that the rows are flush.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: -SPACING.lg,
    marginTop: -SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  pressed: { backgroundColor: colors.pressed },
  time: { flexShrink: 0 },
}));
