import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ConversationResponse, MessageResponse } from '@/api/schema';
import type { MessageContent } from '@/chat/chat-client';
import { findLastContiguousNumber } from '@/chat/message-cache';
import { showToast } from '@/components/ui/ToastHost';
import { useChatClient } from '@/providers/ChatProvider';
import { advanceReadPosition, useChatStore } from '@/stores/chat';
import type { QueuedMessage } from '@/stores/message-queue';

import type { Mutation } from './types';
import { useRequestPushPermission } from './use-push';
import { useScreenQuery } from './use-screen-query';

/** The loaded history, newest message first. */
export function useMessages({
  id,
  otherParty,
}: ConversationResponse): UseQueryResult<MessageResponse[]> {
  const { messageCache } = useChatClient();
  const deletedUserId = otherParty.displayName === null ? otherParty.id : undefined;
  useEffect(() => {
    if (deletedUserId) messageCache.removeAttachments(id, deletedUserId);
  }, [deletedUserId, id, messageCache]);
  return useScreenQuery(messageCache.getQueryOptions(id));
}

export function useFetchOlderMessages(conversationId: string): Mutation<void> {
  const { messageCache } = useChatClient();
  return useMutation({ mutationFn: () => messageCache.fetchOlderPage(conversationId) });
}

/** The unacknowledged messages, oldest first. */
export function useQueuedMessages(conversationId: string): QueuedMessage[] {
  return useStore(
    useChatClient().queue.store,
    useShallow((queue) => queue.filter((message) => message.conversationId === conversationId)),
  );
}

/** The returned function resolves to false, after an error toast, if nothing was queued. */
export function useSendMessage(
  conversationId: string,
): (content: MessageContent) => Promise<boolean> {
  const { t } = useTranslation();
  const client = useChatClient();
  const requestPushPermission = useRequestPushPermission();
  return async function sendMessage(content) {
    try {
      await client.enqueueMessage(conversationId, content);
    } catch {
      showToast(t('chat.storageError'), 'error');
      return false;
    }
    if (!useChatStore.getState().hasSentMessage) {
      useChatStore.setState({ hasSentMessage: true });
      requestPushPermission();
    }
    return true;
  };
}

/** Reports messages as read while the screen is visible, but none beyond a gap in the history. */
export function useReadReceipt(
  { id, otherParty }: ConversationResponse,
  messages: MessageResponse[],
): void {
  const client = useChatClient();
  const isConnected = useStore(client.connectionStore);
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isVisible = useIsFocused() && isAppActive;
  const lastContiguousNumber = findLastContiguousNumber(messages);
  const readNumber = messages.find(
    ({ senderId, sequenceNumber }) =>
      senderId === otherParty.id && sequenceNumber <= lastContiguousNumber,
  )?.sequenceNumber;

  // The local position includes own messages, which would otherwise count as unread in the list.
  useEffect(() => {
    if (isVisible) advanceReadPosition(id, lastContiguousNumber);
  }, [id, isVisible, lastContiguousNumber]);

  // A receipt has no acknowledgement, so a change of isConnected repeats it.
  useEffect(() => {
    if (isVisible && readNumber) client.sendReadReceipt(id, readNumber);
  }, [client, id, isConnected, isVisible, readNumber]);
}
