/** Each conversation's history in the query cache: one array, newest message first. */
import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';

import { unwrapResponse, type ApiClient } from '@/api/client';
import type { MessagePage, MessageResponse } from '@/api/schema';

export const MESSAGES_QUERY_KEY = ['messages'];
// Enough to fill the screen.
const MIN_LOADED_COUNT = 20;
const NO_ATTACHMENT = { body: null, media: null, mediaUrl: null, mediaBytes: null, location: null };

/** Keeps the objects of known messages, so that their rows do not re-render. */
export function mergeMessages(
  known: MessageResponse[],
  received: MessageResponse[],
): MessageResponse[] {
  const knownNumbers = new Set(known.map((message) => message.sequenceNumber));
  const added = received.filter((message) => !knownNumbers.has(message.sequenceNumber));
  if (added.length === 0) return known;
  return [...added, ...known].sort((a, b) => b.sequenceNumber - a.sequenceNumber);
}

/** Returns the last sequence number before the first gap, or 0 without messages. */
export function findLastContiguousNumber(messages: MessageResponse[]): number {
  const lastMessage = messages.findLast(
    ({ sequenceNumber }, index) => messages[index - 1]?.sequenceNumber !== sequenceNumber + 1,
  );
  return lastMessage?.sequenceNumber ?? 0;
}

export function hasOlderMessages(messages: MessageResponse[]): boolean {
  return (messages.at(-1)?.sequenceNumber ?? 1) > 1;
}

export class MessageCache {
  constructor(
    private readonly api: ApiClient,
    private readonly queryClient: QueryClient,
  ) {}

  getMessages(conversationId: string): MessageResponse[] {
    return this.queryClient.getQueryData([...MESSAGES_QUERY_KEY, conversationId]) ?? [];
  }

  addMessages(conversationId: string, messages: MessageResponse[]): void {
    this.queryClient.setQueryData(
      [...MESSAGES_QUERY_KEY, conversationId],
      mergeMessages(this.getMessages(conversationId), messages),
    );
  }

  /** Repeats what the server did to the messages of a deleted account. No catch-up reports it. */
  removeAttachments(conversationId: string, senderId: string): void {
    this.queryClient.setQueryData<MessageResponse[]>(
      [...MESSAGES_QUERY_KEY, conversationId],
      (messages) =>
        messages?.map((message) =>
          message.senderId === senderId && message.type !== 'text'
            ? { ...message, ...NO_ATTACHMENT }
            : message,
        ),
    );
  }

  /** The query's fetch requests only what the cache lacks. */
  getQueryOptions(conversationId: string): UseQueryOptions<MessageResponse[]> {
    return {
      queryKey: [...MESSAGES_QUERY_KEY, conversationId],
      queryFn: async () => {
        if (this.getMessages(conversationId).length > 0) await this.fetchMissed(conversationId);
        const messages = this.getMessages(conversationId);
        const hasFirstMessage = messages.at(-1)?.sequenceNumber === 1;
        if (messages.length < MIN_LOADED_COUNT && !hasFirstMessage)
          await this.fetchOlderPage(conversationId);
        return this.getMessages(conversationId);
      },
    };
  }

  /** Fetches the latest page if the cache is empty. */
  async fetchOlderPage(conversationId: string): Promise<void> {
    const beforeSequenceNumber = this.getMessages(conversationId).at(-1)?.sequenceNumber;
    await this.fetchPage(conversationId, { beforeSequenceNumber });
  }

  /** Fetches in the background unless the cache is complete up to `message`. */
  prefetchUpTo({ conversationId, sequenceNumber }: MessageResponse): void {
    if (findLastContiguousNumber(this.getMessages(conversationId)) < sequenceNumber)
      void this.queryClient.prefetchQuery(this.getQueryOptions(conversationId));
  }

  private async fetchMissed(conversationId: string): Promise<void> {
    const afterSequenceNumber = findLastContiguousNumber(this.getMessages(conversationId));
    let page = await this.fetchPage(conversationId, { afterSequenceNumber });
    while (page.nextCursor)
      page = await this.fetchPage(conversationId, { cursor: page.nextCursor });
  }

  private async fetchPage(
    id: string,
    query: { afterSequenceNumber?: number; beforeSequenceNumber?: number; cursor?: string },
  ): Promise<MessagePage> {
    const page = await unwrapResponse(
      this.api.GET('/conversations/{id}/messages', { params: { path: { id }, query } }),
    );
    this.addMessages(id, page.items);
    return page;
  }
}
