/** A `ChatClient` without screens, on the in-memory socket server and under fake timers. */
import { QueryClient } from '@tanstack/react-query';

import { createApiClient } from '@/api/client';
import { ChatClient } from '@/chat/chat-client';
import type { LocalFile } from '@/lib/media';
import { MemorySocketServer } from '@dev/stand-ins/socket-server';

import { API_URL } from './accounts';
import { createMemoryFileService } from './memory-chat';

const USER = { id: 'user', token: 'user-token' };
const OTHER_USER = { id: 'other-user', token: 'other-token' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export class ChatFixture {
  readonly server = new MemorySocketServer();
  readonly files = createMemoryFileService(this.server);
  client = this.createClient();

  constructor({ isReachable = true } = {}) {
    this.server.isReachable = isReachable;
    for (const id of ['first', 'second']) this.server.addConversation(id, [USER, OTHER_USER]);
    this.client.connect();
  }

  /** Discards everything but AsyncStorage and the files. */
  async restartClient() {
    this.client.disconnect();
    this.client = this.createClient();
    this.client.connect();
    await advanceTime();
  }

  async restoreNetwork() {
    this.server.isReachable = true;
    this.client.connect();
    await advanceTime();
  }

  async sendText(body: string, conversationId = 'first') {
    await this.client.enqueueMessage(conversationId, { type: 'text', body });
    await advanceTime();
  }

  async sendFile(file: LocalFile) {
    await this.client.enqueueMessage('first', { type: file.kind, file });
    await advanceTime();
  }

  /** Returns the text or file name of each message that the server has stored. */
  listDelivered() {
    return this.server.messages.map(({ body, media }) => body ?? media?.fileName);
  }

  listQueued() {
    return this.client.queue.getMessages();
  }

  listSendRequests() {
    return this.server.receivedFrames.flatMap((frame) =>
      frame.event === 'message.send' ? frame.data : [],
    );
  }

  private createClient() {
    return new ChatClient({
      services: { apiUrl: API_URL, files: this.files, openSocket: this.server.openSocket },
      token: USER.token,
      api: createApiClient({ baseUrl: API_URL, token: USER.token }),
      queryClient: new QueryClient({ defaultOptions: { queries: { structuralSharing: false } } }),
      onUnauthorized: jest.fn(),
    });
  }
}
