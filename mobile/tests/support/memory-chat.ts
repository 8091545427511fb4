/** Chat against the in-memory socket server. The real server provides only the accounts. */
import { act } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import type { MediaResponse, MessageSendRequest } from '@/api/schema';
import type { FileDetails } from '@/lib/media';
import type { Services } from '@/services/types';
import { createFakeFileService } from '@dev/stand-ins/files';
import { MemorySocketServer } from '@dev/stand-ins/socket-server';

import { renderApp } from './app';
import { createConversation, openApplicantChat } from './chat';

const realFetch = globalThis.fetch;

afterEach(() => {
  globalThis.fetch = realFetch;
});

export function addUpload(
  server: MemorySocketServer,
  { kind, fileName, bytes, durationMs = null }: FileDetails,
) {
  const id = randomUUID();
  const media: MediaResponse = {
    id,
    kind,
    fileName,
    bytes,
    durationMs,
    url: `/media/${id}`,
    thumbnailUrl: ['image', 'video'].includes(kind) ? `/media/${id}/thumbnail` : null,
    contentType: 'application/octet-stream',
    width: null,
    height: null,
  };
  server.uploads.set(id, media);
  return media;
}

export function createMemoryFileService(server: MemorySocketServer) {
  const files = createFakeFileService();
  return {
    ...files,
    downloadFile: jest.fn(files.downloadFile),
    openFile: jest.fn(files.openFile),
    uploadFile: jest.fn(async (_url, file, _options) => ({
      status: 201,
      body: JSON.stringify(addUpload(server, file)),
    })),
  };
}

/** Answers `GET /conversations/{id}/messages` from `server`, which has one conversation. */
export function serveHistory(server: MemorySocketServer, pageSize = 50) {
  globalThis.fetch = async (request, options) => {
    const { pathname, searchParams } = new URL(request.url ?? request);
    if (!pathname.endsWith('/messages')) return realFetch(request, options);
    if (!server.isReachable) throw new Error('The server is unreachable');

    const after = searchParams.get('cursor') ?? searchParams.get('afterSequenceNumber');
    const before = Number(searchParams.get('beforeSequenceNumber') ?? Infinity);
    const matches = server.messages.slice(Number(after), before - 1);
    const items = after === null ? matches.slice(-pageSize) : matches.slice(0, pageSize);
    const hasNextPage = after !== null && matches.length > pageSize;
    return Response.json({
      items,
      nextCursor: hasNextPage ? String(items.at(-1).sequenceNumber) : null,
    });
  };
}

interface ChatOptions extends Partial<Services> {
  /** The professional has already sent this many messages: "Message 1", "Message 2" and so on. */
  historyLength?: number;
  pageSize?: number;
}

/** Starts the homeowner's app, and opens the chat with the professional. */
export async function renderChat({ historyLength = 0, pageSize, ...overrides }: ChatOptions = {}) {
  const records = await createConversation();
  const { homeowner, professional, conversation } = records;
  const server = new MemorySocketServer();
  server.addConversation(conversation.id, [homeowner, professional]);
  serveHistory(server, pageSize);

  const createReply = (content: Partial<MessageSendRequest>) =>
    server.createMessage(professional.id, {
      clientMessageId: randomUUID(),
      conversationId: conversation.id,
      type: 'text',
      ...content,
    });
  for (let index = 1; index <= historyLength; index += 1) createReply({ body: `Message ${index}` });

  const services = await renderApp(homeowner, {
    openSocket: server.openSocket,
    files: createMemoryFileService(server),
    ...overrides,
  });
  await openApplicantChat();
  return {
    ...records,
    server,
    services,
    receiveMessage: (content: Partial<MessageSendRequest>) =>
      act(async () => void createReply(content)),
    receiveFile: (file: FileDetails) =>
      act(async () => void createReply({ type: file.kind, mediaId: addUpload(server, file).id })),
    receiveEvent: (event: 'read' | 'typing', data = {}) =>
      act(async () =>
        server.emitFrame(homeowner.token, {
          event,
          data: { conversationId: conversation.id, ...data },
        }),
      ),
  };
}
