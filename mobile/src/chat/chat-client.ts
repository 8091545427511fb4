import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '@/api/client';
import { invalidateServerQueries } from '@/api/invalidate-queries';
import { createMediaClient, type MediaClient } from '@/api/media-client';
import type { MediaResponse, MessageResponse, MessageSendRequest, ServerFrame } from '@/api/schema';
import { SocketClient } from '@/api/socket-client';
import { NOTIFICATIONS_QUERY_KEY } from '@/hooks/use-notifications';
import { getFileExtension, getOriginalFile, type LocalFile } from '@/lib/media';
import type { Services } from '@/services/types';
import { MessageQueue, type Attachment } from '@/stores/message-queue';

import { AttachmentUploader } from './attachment-uploader';
import {
  applyLastMessage,
  applyOtherReadPosition,
  CONVERSATIONS_QUERY_KEY,
  refetchQueries,
} from './conversation-cache';
import { MessageCache, MESSAGES_QUERY_KEY } from './message-cache';
import { MessageSender } from './message-sender';
import { TypingTracker } from './typing-tracker';

export interface MessageContent extends Pick<
  MessageSendRequest,
  'type' | 'body' | 'quickReplyCode' | 'location'
> {
  file?: LocalFile;
}

interface ChatClientOptions {
  services: Pick<Services, 'apiUrl' | 'files' | 'openSocket'>;
  token: string;
  api: ApiClient;
  queryClient: QueryClient;
  onUnauthorized: () => void;
}

/** Connects one login's socket with its message queue and its query cache. */
export class ChatClient {
  readonly connectionStore = createStore(() => false);
  readonly queue = new MessageQueue();
  readonly typing = new TypingTracker();
  readonly messageCache: MessageCache;
  readonly mediaClient: MediaClient;
  readonly uploader: AttachmentUploader;
  private readonly sender: MessageSender;
  private readonly socket: SocketClient;
  private hasConnected = false;

  constructor(private readonly options: ChatClientOptions) {
    const { services, token, api, queryClient, onUnauthorized } = options;
    const socketUrl = `${services.apiUrl.replace(/^http/, 'ws')}/ws`;
    this.socket = new SocketClient({
      openConnection: (listeners) => services.openSocket(socketUrl, token, listeners),
      onConnectionChange: (isConnected) => this.handleConnectionChange(isConnected),
      onFrame: (frame) => this.handleFrame(frame),
      onUnauthorized,
    });
    this.messageCache = new MessageCache(api, queryClient);
    this.mediaClient = createMediaClient(services, token);
    this.uploader = new AttachmentUploader(this.queue, services.files, this.mediaClient);
    this.sender = new MessageSender(this.queue, (data) =>
      this.socket.sendFrame({ event: 'message.send', data }),
    );
    this.queue.store.subscribe(() => this.flushQueue());
  }

  /** Call it again whenever the network or the app returns, to skip the backoff. */
  connect(): void {
    void this.queue.restoreMessages();
    this.socket.connect();
  }

  disconnect(): void {
    this.socket.disconnect();
    this.uploader.cancelAllUploads();
  }

  /** Resolves when the message is stored on the phone. Delivery follows in the background. */
  async enqueueMessage(
    conversationId: string,
    { file, ...content }: MessageContent,
  ): Promise<void> {
    const clientMessageId = randomUUID();
    const attachment = file && (await this.storeAttachment(clientMessageId, file));
    await this.queue.addMessage({ ...content, clientMessageId, conversationId, attachment });
  }

  retryMessage(clientMessageId: string): void {
    this.queue.updateMessage(clientMessageId, { failure: undefined, mediaId: undefined });
  }

  /** Removes a failed message, or cancels one whose file is not uploaded yet. */
  discardMessage(clientMessageId: string): void {
    const uri = this.findAttachmentUri(clientMessageId);
    this.uploader.cancelUpload(clientMessageId);
    this.queue.removeMessage(clientMessageId);
    if (uri) this.options.services.files.deleteFile(uri);
  }

  sendReadReceipt(conversationId: string, sequenceNumber: number): void {
    this.socket.sendFrame({ event: 'read', data: { conversationId, sequenceNumber } });
  }

  sendTypingSignal(conversationId: string): void {
    this.socket.sendFrame({ event: 'typing', data: { conversationId } });
  }

  private async storeAttachment(
    clientMessageId: string,
    { uri, ...details }: LocalFile,
  ): Promise<Attachment> {
    // iOS chooses the decoder of a local file by its extension.
    const storedName = `${clientMessageId}.${getFileExtension(details.fileName)}`;
    await this.options.services.files.storeAttachment(uri, storedName);
    return { ...details, storedName };
  }

  private findAttachmentUri(clientMessageId: string): string | undefined {
    const attachment = this.queue.findMessage(clientMessageId)?.attachment;
    return attachment && this.options.services.files.findAttachment(attachment.storedName);
  }

  private flushQueue(): void {
    if (!this.connectionStore.getState()) return;
    this.sender.sendReadyMessages();
    this.uploader.startUploads();
  }

  private handleConnectionChange(isConnected: boolean): void {
    this.sender.resetPendingMessages();
    this.uploader.cancelRetries();
    this.typing.stopAllTyping();
    this.connectionStore.setState(isConnected);
    if (!isConnected) return;
    this.flushQueue();
    this.fetchMissedEvents();
  }

  private fetchMissedEvents(): void {
    const { queryClient } = this.options;
    // At the first connection, the other queries have only just been fetched.
    if (this.hasConnected) void invalidateServerQueries(queryClient);
    this.hasConnected = true;
    void refetchQueries(queryClient, CONVERSATIONS_QUERY_KEY);
    void refetchQueries(queryClient, MESSAGES_QUERY_KEY);
  }

  private handleFrame(frame: ServerFrame): void {
    const { queryClient } = this.options;
    switch (frame.event) {
      case 'message.ack':
        return this.handleAcknowledgement(frame.data);
      case 'message.new':
        this.typing.stopTyping(frame.data.conversationId);
        return this.cacheMessage(frame.data);
      case 'message.error':
        // The conversation may have been blocked or its other member deleted.
        void queryClient.invalidateQueries({ queryKey: CONVERSATIONS_QUERY_KEY });
        return this.sender.handleError(frame.data);
      case 'read':
        return applyOtherReadPosition(queryClient, frame.data);
      case 'typing':
        return this.typing.startTyping(frame.data.conversationId);
      case 'notification.new':
        if (frame.data.kind !== 'message') void invalidateServerQueries(queryClient);
        else void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY });
    }
  }

  private handleAcknowledgement(message: MessageResponse): void {
    const uri = this.findAttachmentUri(message.clientMessageId);
    this.cacheMessage(message);
    this.queue.removeMessage(message.clientMessageId);
    if (uri && message.media) this.cacheSentFile(uri, message.media);
  }

  /** Saves the sender a download of their own file. */
  private cacheSentFile(uri: string, media: MediaResponse): void {
    const { files } = this.options.services;
    try {
      files.moveToCache(uri, getOriginalFile(media));
    } catch {
      // The move fails on a full disk, and an exception in a socket listener terminates the app.
      files.deleteFile(uri);
    }
  }

  private cacheMessage(message: MessageResponse): void {
    this.messageCache.addMessages(message.conversationId, [message]);
    applyLastMessage(this.options.queryClient, message);
  }
}
