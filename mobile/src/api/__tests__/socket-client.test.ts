import { MemorySocketServer } from '@dev/stand-ins/socket-server';

import { HEARTBEAT_INTERVAL_MS, RESPONSE_TIMEOUT_MS, SocketClient } from '../socket-client';

async function connectClient(server: MemorySocketServer, overrides = {}) {
  const options = {
    openConnection: (listeners) => server.openSocket('ws://test/ws', 'token', listeners),
    onConnectionChange: jest.fn(),
    onFrame: jest.fn(),
    onUnauthorized: jest.fn(),
    ...overrides,
  };
  const client = new SocketClient(options);
  client.connect();
  await jest.advanceTimersByTimeAsync(0);
  return { client, ...options };
}

let server: MemorySocketServer;

beforeEach(() => {
  server = new MemorySocketServer();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

it('keeps an idle connection whose pings are answered', async () => {
  await connectClient(server);
  await jest.advanceTimersByTimeAsync(3 * HEARTBEAT_INTERVAL_MS);
  expect(server.receivedFrames).toEqual(Array(3).fill({ event: 'ping' }));
  expect(server.handshakeCount).toBe(1);
});

it('reconnects when a ping gets no answer', async () => {
  await connectClient(server);
  server.isResponding = false;
  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS + 1000);
  expect(server.handshakeCount).toBe(2);
});

it('abandons a handshake that never completes', async () => {
  const openConnection = jest.fn(() => ({ send: jest.fn(), close: jest.fn() }));
  await connectClient(server, { openConnection });
  await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS + 1000);
  expect(openConnection).toHaveBeenCalledTimes(2);
});

it('ignores the late close event of an abandoned connection', async () => {
  const openConnection = jest.fn((_listeners) => ({ send: jest.fn(), close: jest.fn() }));
  const { onConnectionChange } = await connectClient(server, { openConnection });
  await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS + 1000);
  const [[abandoned], [current]] = openConnection.mock.calls;

  current.onOpen();
  abandoned.onClose(1006);

  expect(onConnectionChange.mock.calls).toEqual([[true]]);
});

it('closes a connection whose handshake completes after disconnect', async () => {
  const close = jest.fn();
  const openConnection = jest.fn((_listeners) => ({ send: jest.fn(), close }));
  const { client } = await connectClient(server, { openConnection });
  const [[listeners]] = openConnection.mock.calls;
  client.disconnect();
  close.mockClear();

  listeners.onOpen();

  expect(close).toHaveBeenCalledTimes(1);
});

it('doubles the delay between failed handshakes, up to 30 seconds', async () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  server.isReachable = false;
  await connectClient(server);

  const delaysSeconds = [];
  while (delaysSeconds.length < 7) {
    const startTime = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delaysSeconds.push((Date.now() - startTime) / 1000);
  }
  random.mockRestore();

  expect(delaysSeconds).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

it('skips the backoff when connect is called', async () => {
  server.isReachable = false;
  const { client, onConnectionChange } = await connectClient(server);
  server.isReachable = true;

  client.connect();
  await jest.advanceTimersByTimeAsync(0);

  expect(onConnectionChange).toHaveBeenLastCalledWith(true);
});

it('reports close code 4401 instead of reconnecting', async () => {
  const { onUnauthorized } = await connectClient(server);
  server.closeSockets(4401);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(server.handshakeCount).toBe(1);
});

it('leaves no timer after disconnect', async () => {
  const { client } = await connectClient(server);
  client.disconnect();
  expect(jest.getTimerCount()).toBe(0);
});
