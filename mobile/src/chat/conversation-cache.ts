/** Applies socket events to the cached conversations, both in the list and one by one. */
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type {
  ConversationPage,
  ConversationResponse,
  MessageResponse,
  ReadPosition,
} from '@/api/schema';

export const CONVERSATIONS_QUERY_KEY = ['conversations'];
export const CONVERSATION_LIST_QUERY_KEY = [...CONVERSATIONS_QUERY_KEY, 'list'];

type ConversationList = InfiniteData<ConversationPage>;

/** Unlike `invalidateQueries` alone, this also repeats a first fetch that is still running. */
export async function refetchQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export function findListedConversation(
  queryClient: QueryClient,
  id: string,
): ConversationResponse | undefined {
  return queryClient
    .getQueryData<ConversationList>(CONVERSATION_LIST_QUERY_KEY)
    ?.pages.flatMap((page) => page.items)
    .find((conversation) => conversation.id === id);
}

function replaceInList(
  list: ConversationList,
  previous: ConversationResponse,
  updated: ConversationResponse,
): ConversationList {
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (item.id === updated.id ? updated : item)),
    unreadCount: page.unreadCount - previous.unreadCount + updated.unreadCount,
  }));
  return { ...list, pages };
}

function updateConversation(
  queryClient: QueryClient,
  id: string,
  update: (conversation: ConversationResponse) => ConversationResponse,
): void {
  queryClient.setQueryData<ConversationResponse>(
    [...CONVERSATIONS_QUERY_KEY, id],
    (conversation) => conversation && update(conversation),
  );
  const listed = findListedConversation(queryClient, id);
  if (listed) {
    queryClient.setQueryData<ConversationList>(
      CONVERSATION_LIST_QUERY_KEY,
      (list) => list && replaceInList(list, listed, update(listed)),
    );
  }
  // The response to a running request can predate the event, and would overwrite the update.
  if (!listed || queryClient.isFetching({ queryKey: CONVERSATIONS_QUERY_KEY }) > 0)
    void refetchQueries(queryClient, CONVERSATIONS_QUERY_KEY);
}

export function applyLastMessage(queryClient: QueryClient, message: MessageResponse): void {
  updateConversation(queryClient, message.conversationId, (conversation) => {
    const { lastMessage, otherParty, unreadCount } = conversation;
    if (lastMessage && lastMessage.sequenceNumber >= message.sequenceNumber) return conversation;
    return {
      ...conversation,
      lastMessage: message,
      lastMessageAt: message.sentAt,
      unreadCount: message.senderId === otherParty.id ? unreadCount + 1 : unreadCount,
    };
  });
}

export function applyOtherReadPosition(queryClient: QueryClient, position: ReadPosition): void {
  updateConversation(queryClient, position.conversationId, (conversation) => ({
    ...conversation,
    otherReadSequenceNumber: Math.max(
      conversation.otherReadSequenceNumber,
      position.sequenceNumber,
    ),
  }));
}

/** Returns the list with the latest conversation first, and without messages read on this phone. */
export function applyLocalState(
  page: ConversationPage,
  readPositions: Record<string, number>,
): ConversationPage {
  const items = page.items
    .map((conversation) => {
      const lastNumber = conversation.lastMessage?.sequenceNumber ?? 0;
      const laterCount = Math.max(0, lastNumber - (readPositions[conversation.id] ?? 0));
      return { ...conversation, unreadCount: Math.min(conversation.unreadCount, laterCount) };
    })
    .sort((a, b) => Date.parse(b.lastMessageAt) - Date.parse(a.lastMessageAt));
  const unreadCount = page.unreadCount - sumUnreadCounts(page.items) + sumUnreadCounts(items);
  return { ...page, items, unreadCount };
}

function sumUnreadCounts(conversations: ConversationResponse[]): number {
  return conversations.reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}
