import { computeBackoffMs } from '@/lib/backoff';
import type { SocketConnection, SocketListeners } from '@/services/socket';

import type { ClientFrame, ServerFrame } from './schema';

export const HEARTBEAT_INTERVAL_MS = 25_000;
export const RESPONSE_TIMEOUT_MS = 15_000;
const NOT_AUTHENTICATED_CLOSE_CODE = 4401;

interface SocketClientOptions {
  openConnection: (listeners: SocketListeners) => SocketConnection;
  onConnectionChange: (isConnected: boolean) => void;
  onFrame: (frame: ServerFrame) => void;
  onUnauthorized: () => void;
}

type Timer = ReturnType<typeof setTimeout>;

/** Keeps one connection to `/ws` open: it detects a dead one, and reconnects with backoff. */
export class SocketClient {
  private connection?: SocketConnection;
  private isConnected = false;
  private retryCount = 0;
  private heartbeatTimer?: Timer;
  private responseTimer?: Timer;
  private reconnectTimer?: Timer;

  constructor(private readonly options: SocketClientOptions) {}

  /** Connects without waiting for the backoff. If connected, checks that the server answers. */
  connect(): void {
    if (this.connection) return this.sendFrame({ event: 'ping' });
    clearTimeout(this.reconnectTimer);
    // An abandoned connection can still report events, which are ignored.
    const connection: SocketConnection = this.options.openConnection({
      // Android ignores `close` during the handshake, so the call is repeated afterwards.
      onOpen: () => (connection === this.connection ? this.handleOpen() : connection.close()),
      onMessage: (text) => connection === this.connection && this.handleMessage(text),
      onClose: (code) => connection === this.connection && this.handleClose(code),
    });
    this.connection = connection;
    this.startResponseTimer();
  }

  /** Closes the connection, and opens no other until `connect` is called. */
  disconnect(): void {
    const { connection } = this;
    this.connection = undefined;
    this.clearTimers();
    connection?.close();
    this.setConnected(false);
  }

  /** Drops the frame if there is no connection. */
  sendFrame(frame: ClientFrame): void {
    if (!this.isConnected) return;
    if (frame.event === 'ping' || frame.event === 'message.send') this.startResponseTimer();
    this.connection?.send(JSON.stringify(frame));
  }

  private handleOpen(): void {
    this.scheduleHeartbeat();
    this.setConnected(true);
  }

  private handleMessage(text: string): void {
    // Not reset on open: an overloaded server accepts the handshake and then closes.
    this.retryCount = 0;
    this.scheduleHeartbeat();
    this.options.onFrame(JSON.parse(text) as ServerFrame);
  }

  private handleClose(code?: number): void {
    this.disconnect();
    if (code === NOT_AUTHENTICATED_CLOSE_CODE) return this.options.onUnauthorized();
    this.reconnectTimer = setTimeout(() => this.connect(), computeBackoffMs(this.retryCount));
    this.retryCount += 1;
  }

  private setConnected(isConnected: boolean): void {
    if (this.isConnected === isConnected) return;
    this.isConnected = isConnected;
    this.options.onConnectionChange(isConnected);
  }

  private scheduleHeartbeat(): void {
    this.clearTimers();
    this.heartbeatTimer = setTimeout(
      () => this.sendFrame({ event: 'ping' }),
      HEARTBEAT_INTERVAL_MS,
    );
  }

  private startResponseTimer(): void {
    this.responseTimer ??= setTimeout(() => this.handleClose(), RESPONSE_TIMEOUT_MS);
  }

  private clearTimers(): void {
    clearTimeout(this.heartbeatTimer);
    clearTimeout(this.responseTimer);
    clearTimeout(this.reconnectTimer);
    this.responseTimer = undefined;
  }
}
