import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';

import type { ConversationResponse, MessageResponse } from '@/api/schema';
import { hasOlderMessages } from '@/chat/message-cache';
import { QueryPlaceholder } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import {
  useFetchOlderMessages,
  useMessages,
  useQueuedMessages,
  useReadReceipt,
} from '@/hooks/use-messages';
import { getDeliveryStatus, getMessageDate, isOwnMessage, type ChatMessage } from '@/lib/messages';
import { getReadPosition } from '@/stores/chat';
import type { QueuedMessage } from '@/stores/message-queue';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { MessageRow } from './MessageRow';

const NO_MESSAGES: MessageResponse[] = [];
const SCROLLED_UP_OFFSET = 120;
// A new message scrolls into view, unless the user is reading older ones.
const VISIBLE_CONTENT_POSITION = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: SCROLLED_UP_OFFSET,
};

/** A catch-up can return a message whose acknowledgement was lost, and which is still queued. */
function combineMessages(queue: QueuedMessage[], history: MessageResponse[]): ChatMessage[] {
  const unsent = queue.filter(
    ({ clientMessageId }) =>
      !history.some((message) => message.clientMessageId === clientMessageId),
  );
  return [...unsent.reverse(), ...history];
}

/** Returns the oldest message that was unread when the screen opened. */
function useFirstUnreadMessage(
  conversation: ConversationResponse,
  history: MessageResponse[],
): MessageResponse | undefined {
  const [{ readNumber, lastNumber }] = useState(() => ({
    readNumber: Math.max(conversation.readSequenceNumber, getReadPosition(conversation.id)),
    lastNumber: conversation.lastMessage?.sequenceNumber ?? 0,
  }));
  return history.findLast(
    ({ senderId, sequenceNumber }) =>
      sequenceNumber > readNumber &&
      sequenceNumber <= lastNumber &&
      senderId === conversation.otherParty.id,
  );
}

export function MessageList({ conversation }: { conversation: ConversationResponse }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const query = useMessages(conversation);
  const fetchOlder = useFetchOlderMessages(conversation.id);
  const history = query.data ?? NO_MESSAGES;
  const queue = useQueuedMessages(conversation.id);
  const messages = useMemo(() => combineMessages(queue, history), [queue, history]);
  const firstUnread = useFirstUnreadMessage(conversation, history);
  useReadReceipt(conversation, history);

  const lastQueuedId = queue.at(-1)?.clientMessageId;
  useEffect(() => {
    if (lastQueuedId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastQueuedId]);

  function renderMessage({ item, index }: ListRenderItemInfo<ChatMessage>): ReactElement {
    const previous = messages[index + 1];
    const status = getDeliveryStatus(item, conversation);
    return (
      <MessageRow
        message={item}
        status={status}
        isFirstOfDay={!previous || getMessageDate(previous) !== getMessageDate(item)}
        isFirstOfSender={
          !previous || isOwnMessage(previous, conversation) !== isOwnMessage(item, conversation)
        }
        isFirstUnread={item === firstUnread}
      />
    );
  }

  function renderListStart(): ReactElement {
    if (!query.data) return <QueryPlaceholder query={query} />;
    if (!hasOlderMessages(history))
      return <Notice tone="muted" icon="lock" message={t('chat.privacyNotice')} />;
    return (
      <Button
        variant="ghost"
        label={t('chat.showOlder')}
        isPending={fetchOlder.isPending}
        onPress={fetchOlder.mutate}
      />
    );
  }

  return (
    <Stack isFlexible>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={messages}
        keyExtractor={(message) => message.clientMessageId}
        renderItem={renderMessage}
        initialNumToRender={15}
        windowSize={11}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > SCROLLED_UP_OFFSET)
        }
        onEndReached={() => {
          if (hasOlderMessages(history) && !fetchOlder.isPending && !fetchOlder.isError)
            fetchOlder.mutate();
        }}
        ListFooterComponent={renderListStart()}
      />
      {query.isRefetchError && (
        <Button
          variant="ghost"
          icon="refresh-cw"
          label={t('chat.refresh')}
          onPress={query.refetch}
        />
      )}
      {isScrolledUp && (
        <View style={styles.scrollButton}>
          <RoundButton
            variant="surface"
            icon="chevrons-down"
            label={t('chat.showLatest')}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { padding: SPACING.md },
  scrollButton: {
    position: 'absolute',
    end: SPACING.sm,
    bottom: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    boxShadow: `0 4px 12px -6px ${colors.backdrop}`,
  },
}));
