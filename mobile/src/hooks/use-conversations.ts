import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { unwrapResponse } from '@/api/client';
import type { ConversationPage, ConversationRequest, ConversationResponse } from '@/api/schema';
import {
  applyLocalState,
  CONVERSATION_LIST_QUERY_KEY,
  CONVERSATIONS_QUERY_KEY,
  findListedConversation,
} from '@/chat/conversation-cache';
import { useApi } from '@/providers/AuthProvider';
import { useChatClient } from '@/providers/ChatProvider';
import { getReadPosition, useChatStore } from '@/stores/chat';

import type { Mutation } from './types';
import { usePagedQuery, useScreenQuery, type PagedQuery } from './use-screen-query';

function useConversationPages(): PagedQuery<ConversationPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: CONVERSATION_LIST_QUERY_KEY,
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/conversations', { params: { query: { cursor } } })),
  });
}

export function useConversations(): PagedQuery<ConversationPage> {
  const query = useConversationPages();
  const readPositions = useChatStore((state) => state.readPositions);
  return query.data ? { ...query, data: applyLocalState(query.data, readPositions) } : query;
}

/** Repeats read receipts that the server missed, and caches unread messages for offline use. */
export function useConversationSync(): void {
  const client = useChatClient();
  const isConnected = useStore(client.connectionStore);
  const isFocused = useIsFocused();
  const conversations = useConversationPages().data?.items;
  useEffect(() => {
    if (!isConnected || !isFocused) return;
    for (const { id, readSequenceNumber, unreadCount, lastMessage } of conversations ?? []) {
      if (unreadCount === 0 || !lastMessage) continue;
      if (getReadPosition(id) > readSequenceNumber) client.sendReadReceipt(id, getReadPosition(id));
      client.messageCache.prefetchUpTo(lastMessage);
    }
  }, [client, conversations, isConnected, isFocused]);
}

export function useConversation(id: string): UseQueryResult<ConversationResponse> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useScreenQuery({
    queryKey: [...CONVERSATIONS_QUERY_KEY, id],
    queryFn: () => unwrapResponse(api.GET('/conversations/{id}', { params: { path: { id } } })),
    initialData: () => findListedConversation(queryClient, id),
  });
}

export function useOpenConversation(): Mutation<ConversationResponse, ConversationRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST('/conversations', { body })),
    onSuccess: (conversation) =>
      void queryClient.setQueryData([...CONVERSATIONS_QUERY_KEY, conversation.id], conversation),
  });
}

export function useIsTyping(conversationId: string): boolean {
  return useStore(useChatClient().typing.store, (typing) => typing[conversationId] ?? false);
}
