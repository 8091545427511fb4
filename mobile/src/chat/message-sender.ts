import type { MessageError, MessageSendRequest } from '@/api/schema';
import { needsUpload, type MessageQueue, type QueuedMessage } from '@/stores/message-queue';

import { RetryScheduler } from './retry-scheduler';

/** Sends the queue in order, with one unacknowledged message per conversation. */
export class MessageSender {
  /** The `clientMessageId` that awaits its acknowledgement or its retry, by conversation id. */
  private readonly pendingIds = new Map<string, string>();
  private readonly reuploadedIds = new Set<string>();
  private readonly retries = new RetryScheduler();

  constructor(
    private readonly queue: MessageQueue,
    private readonly sendRequest: (request: MessageSendRequest) => void,
  ) {}

  /** Sends the oldest ready message of each conversation that has none pending. */
  sendReadyMessages(): void {
    for (const message of this.queue.getMessages()) {
      if (!isReady(message) || this.hasPendingMessage(message.conversationId)) continue;
      this.pendingIds.set(message.conversationId, message.clientMessageId);
      this.retries.resetRetries(message.conversationId);
      this.sendRequest(buildRequest(message));
    }
  }

  handleError({ clientMessageId, code, isRetryable }: MessageError): void {
    const message = this.queue.findMessage(clientMessageId);
    if (!message) return;
    if (isRetryable) {
      const request = buildRequest(message);
      return this.retries.scheduleRetry(message.conversationId, () => this.sendRequest(request));
    }
    this.pendingIds.delete(message.conversationId);
    if (code === 'media_not_found' && !this.reuploadedIds.has(message.clientMessageId)) {
      // The server deletes an upload that no message uses within a day.
      this.reuploadedIds.add(message.clientMessageId);
      this.queue.updateMessage(message.clientMessageId, { mediaId: undefined });
    } else {
      this.queue.updateMessage(message.clientMessageId, { failure: { code, params: {} } });
    }
  }

  /** Forgets the pending messages, so that the next connection sends them again. */
  resetPendingMessages(): void {
    this.pendingIds.clear();
    this.retries.resetAllRetries();
  }

  private hasPendingMessage(conversationId: string): boolean {
    return this.queue.findMessage(this.pendingIds.get(conversationId) ?? null) !== undefined;
  }
}

function isReady(message: QueuedMessage): boolean {
  return !message.failure && !needsUpload(message);
}

function buildRequest(message: QueuedMessage): MessageSendRequest {
  const { clientMessageId, conversationId, type, body, quickReplyCode, mediaId, location } =
    message;
  return { clientMessageId, conversationId, type, body, quickReplyCode, mediaId, location };
}
