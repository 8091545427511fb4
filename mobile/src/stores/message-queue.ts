/** The messages that the server has not acknowledged, with one AsyncStorage row for each. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';

import type { ApiError } from '@/api/errors';
import type { MessageSendRequest } from '@/api/schema';
import type { FileDetails } from '@/lib/media';

import { ACCOUNT_KEY_PREFIX, listStorageKeys } from './storage-keys';

export type Attachment = FileDetails & { storedName: string };

export interface QueuedMessage extends MessageSendRequest {
  /** Orders the queue. `sentAt` cannot, because the phone's clock can change. */
  queueIndex: number;
  /** When the user pressed Send. */
  sentAt: string;
  /** The file of a media message. `mediaId` is set when its upload ends. */
  attachment?: Attachment;
  /** Set if the message was refused permanently. */
  failure?: Pick<ApiError, 'code' | 'params'>;
}

interface StoredRow {
  version: number;
  message: QueuedMessage;
}

const KEY_PREFIX = `${ACCOUNT_KEY_PREFIX}message-queue/`;
// Rows outlive app updates. A change of QueuedMessage needs a new version and a case in parseRow.
const FORMAT_VERSION = 1;

/** Returns undefined for a corrupt row or an unknown version. Such a row is left in storage. */
function parseRow(json: string | null): QueuedMessage | undefined {
  try {
    const row = JSON.parse(json ?? '') as StoredRow;
    return row.version === FORMAT_VERSION ? row.message : undefined;
  } catch {
    return undefined;
  }
}

function writeRow(message: QueuedMessage): Promise<void> {
  const row: StoredRow = { version: FORMAT_VERSION, message };
  return AsyncStorage.setItem(KEY_PREFIX + message.clientMessageId, JSON.stringify(row));
}

/** An outdated row only repeats an upload or a send after a restart; the server deduplicates. */
function ignoreWriteError(): void {}

export function needsUpload({ attachment, mediaId }: QueuedMessage): boolean {
  return attachment !== undefined && !mediaId;
}

export class MessageQueue {
  /** The messages, oldest first. */
  readonly store = createStore<QueuedMessage[]>(() => []);
  private nextQueueIndex = 0;
  private restoration?: Promise<void>;

  getMessages(): QueuedMessage[] {
    return this.store.getState();
  }

  findMessage(clientMessageId: string | null): QueuedMessage | undefined {
    return this.getMessages().find((message) => message.clientMessageId === clientMessageId);
  }

  /** Loads the stored messages once. After a failure, the next call reads again. */
  restoreMessages(): Promise<void> {
    this.restoration ??= this.readRows().catch((error: unknown) => {
      this.restoration = undefined;
      throw error;
    });
    return this.restoration;
  }

  /** Rejects, and queues nothing, if the message cannot be persisted. */
  async addMessage(content: MessageSendRequest & Pick<QueuedMessage, 'attachment'>): Promise<void> {
    await this.restoreMessages();
    const sentAt = new Date().toISOString();
    const message = { ...content, sentAt, queueIndex: this.nextQueueIndex };
    this.nextQueueIndex += 1;
    await writeRow(message);
    this.setMessages([...this.getMessages(), message]);
  }

  updateMessage(
    clientMessageId: string,
    changes: Pick<QueuedMessage, 'mediaId' | 'failure'>,
  ): void {
    const current = this.findMessage(clientMessageId);
    if (!current) return;
    const updated = { ...current, ...changes };
    writeRow(updated).catch(ignoreWriteError);
    this.setMessages(this.getMessages().map((other) => (other === current ? updated : other)));
  }

  removeMessage(clientMessageId: string): void {
    AsyncStorage.removeItem(KEY_PREFIX + clientMessageId).catch(ignoreWriteError);
    this.setMessages(
      this.getMessages().filter((message) => message.clientMessageId !== clientMessageId),
    );
  }

  private async readRows(): Promise<void> {
    const rows = await AsyncStorage.multiGet(await listStorageKeys(KEY_PREFIX));
    const messages = rows
      .flatMap(([, json]) => parseRow(json) ?? [])
      .sort((a, b) => a.queueIndex - b.queueIndex);
    this.nextQueueIndex = (messages.at(-1)?.queueIndex ?? -1) + 1;
    this.setMessages(messages);
  }

  private setMessages(messages: QueuedMessage[]): void {
    this.store.setState(messages, true);
  }
}
