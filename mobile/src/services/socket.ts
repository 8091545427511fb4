import { createAuthHeaders } from '@/api/client';

export interface SocketListeners {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Also called if the handshake fails. */
  onClose: (code: number | undefined) => void;
}

export interface SocketConnection {
  send: (text: string) => void;
  close: () => void;
}

export type OpenSocket = (
  url: string,
  token: string,
  listeners: SocketListeners,
) => SocketConnection;

/** React Native's constructor, unlike the DOM's, accepts headers. */
type NativeWebSocket = new (
  url: string,
  protocols: string[],
  options: { headers: Record<string, string> },
) => WebSocket;

export const openSocket: OpenSocket = (url, token, { onOpen, onMessage, onClose }) => {
  const socket = new (WebSocket as NativeWebSocket)(url, [], { headers: createAuthHeaders(token) });
  socket.onopen = onOpen;
  socket.onmessage = ({ data }) => onMessage(String(data));
  socket.onclose = ({ code }) => onClose(code);
  return socket;
};
