import { randomUUID } from 'expo-crypto';

import type {
  ClientFrame,
  MediaResponse,
  MessageError,
  MessageResponse,
  MessageSendRequest,
  ServerFrame,
} from '@/api/schema';
import type { OpenSocket, SocketListeners } from '@/services/socket';

interface Member {
  id: string;
  token: string;
}

interface ClientSocket extends SocketListeners {
  token: string;
}

type Refusal = Omit<MessageError, 'clientMessageId'>;

const ABNORMAL_CLOSE_CODE = 1006;

/** An in-memory `/ws` that speaks the events of docs/chat.md, with switches for network faults. */
export class MemorySocketServer {
  /** The stored messages of all conversations, oldest first. */
  readonly messages: MessageResponse[] = [];
  readonly receivedFrames: ClientFrame[] = [];
  /** The uploads that a message can attach, by id. */
  readonly uploads = new Map<string, MediaResponse>();
  handshakeCount = 0;
  /** If false, handshakes fail. */
  isReachable = true;
  /** If false, frames are handled, but nothing reaches the clients, whose sockets stay open. */
  isResponding = true;
  /** Returns the error with which to refuse a message, if any. */
  findRefusal: (request: MessageSendRequest) => Refusal | undefined = () => undefined;

  private readonly sockets = new Set<ClientSocket>();
  private readonly conversations = new Map<string, { members: Member[]; messageCount: number }>();

  readonly openSocket: OpenSocket = (_url, token, listeners) => {
    const socket = { ...listeners, token };
    this.handshakeCount += 1;
    if (this.isReachable) this.sockets.add(socket);
    deferCall(() =>
      this.sockets.has(socket) ? socket.onOpen() : socket.onClose(ABNORMAL_CLOSE_CODE),
    );
    return {
      send: (text) => this.handleFrame(socket, JSON.parse(text) as ClientFrame),
      close: () => this.sockets.delete(socket),
    };
  };

  addConversation(id: string, members: Member[]): void {
    this.conversations.set(id, { members, messageCount: 0 });
  }

  closeSockets(code = ABNORMAL_CLOSE_CODE): void {
    for (const socket of this.sockets) deferCall(() => socket.onClose(code));
    this.sockets.clear();
  }

  /** Sends a frame to every socket that was opened with `token`. */
  emitFrame(token: string, frame: ServerFrame, excludedSocket?: ClientSocket): void {
    for (const socket of this.sockets) {
      if (socket.token === token && socket !== excludedSocket) this.deliverFrame(socket, frame);
    }
  }

  /** Stores a message, and sends `message.new` to the members' sockets except `sourceSocket`. */
  createMessage(
    senderId: string,
    request: MessageSendRequest,
    sourceSocket?: ClientSocket,
  ): MessageResponse {
    const conversation = this.conversations.get(request.conversationId)!;
    conversation.messageCount += 1;
    const media = this.uploads.get(request.mediaId ?? '') ?? null;
    const message: MessageResponse = {
      id: randomUUID(),
      clientMessageId: request.clientMessageId,
      conversationId: request.conversationId,
      sequenceNumber: conversation.messageCount,
      senderId,
      type: request.type,
      body: request.body ?? null,
      quickReplyCode: request.quickReplyCode ?? null,
      media,
      mediaUrl: media?.url ?? null,
      mediaBytes: media?.bytes ?? null,
      location: request.location ?? null,
      sentAt: new Date().toISOString(),
      readAt: null,
    };
    this.messages.push(message);
    for (const { token } of conversation.members) {
      this.emitFrame(token, { event: 'message.new', data: message }, sourceSocket);
    }
    return message;
  }

  private handleFrame(socket: ClientSocket, frame: ClientFrame): void {
    if (!this.sockets.has(socket)) return;
    this.receivedFrames.push(frame);
    if (frame.event === 'ping') return this.deliverFrame(socket, { event: 'pong' });

    const members = this.conversations.get(frame.data.conversationId)?.members ?? [];
    const sender = members.find(({ token }) => token === socket.token);
    const recipient = members.find((member) => member !== sender);
    if (frame.event === 'message.send') {
      this.deliverFrame(socket, this.handleSend(socket, sender, frame.data));
    } else if (sender && recipient) {
      this.emitFrame(recipient.token, frame);
    }
  }

  private handleSend(
    socket: ClientSocket,
    sender: Member | undefined,
    request: MessageSendRequest,
  ): ServerFrame {
    const { clientMessageId, mediaId } = request;
    const createErrorFrame = (refusal: Refusal): ServerFrame => ({
      event: 'message.error',
      data: { ...refusal, clientMessageId },
    });
    if (!sender) return createErrorFrame({ code: 'not_found', isRetryable: false });

    const duplicate = this.messages.find(
      (message) => message.senderId === sender.id && message.clientMessageId === clientMessageId,
    );
    if (duplicate) return { event: 'message.ack', data: duplicate };
    if (mediaId && !this.uploads.has(mediaId))
      return createErrorFrame({ code: 'media_not_found', isRetryable: false });
    const refusal = this.findRefusal(request);
    if (refusal) return createErrorFrame(refusal);
    return { event: 'message.ack', data: this.createMessage(sender.id, request, socket) };
  }

  private deliverFrame(socket: ClientSocket, frame: ServerFrame): void {
    if (this.isResponding) deferCall(() => socket.onMessage(JSON.stringify(frame)));
  }
}

/** A real socket never calls a listener synchronously. */
function deferCall(callback: () => void): void {
  void Promise.resolve().then(callback);
}
