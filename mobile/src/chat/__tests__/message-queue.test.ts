import AsyncStorage from '@react-native-async-storage/async-storage';

import { RESPONSE_TIMEOUT_MS } from '@/api/socket-client';
import { listStorageKeys } from '@/stores/storage-keys';
import { advanceTime, ChatFixture } from '@tests/support/chat-client';

const KEY_PREFIX = 'account/message-queue/';
const PERMANENT_REFUSAL = { code: 'validation_failed', isRetryable: false };

it('sends 1, 2, 3 from before a restart and then 4, once each', async () => {
  const chat = new ChatFixture({ isReachable: false });
  for (const body of ['1', '2', '3']) await chat.sendText(body);

  await chat.restartClient();
  await Promise.all([chat.restoreNetwork(), chat.sendText('4')]);

  expect(chat.listDelivered()).toEqual(['1', '2', '3', '4']);
});

it("keeps the order when the phone's clock moves back", async () => {
  const chat = new ChatFixture({ isReachable: false });
  await chat.sendText('1');
  jest.setSystemTime(Date.now() - 3_600_000);
  await chat.restartClient();
  await chat.sendText('2');

  await chat.restartClient();
  await chat.restoreNetwork();

  expect(chat.listDelivered()).toEqual(['1', '2']);
});

it('resends with the same id after the server stops answering', async () => {
  const chat = new ChatFixture();
  chat.server.isResponding = false;
  await chat.sendText('Hello');
  chat.server.isResponding = true;

  await advanceTime(RESPONSE_TIMEOUT_MS + 1000);

  const [request] = chat.listSendRequests();
  expect(chat.listSendRequests()).toEqual([request, request]);
  expect(chat.listDelivered()).toEqual(['Hello']);
  expect(chat.listQueued()).toEqual([]);
});

it('keeps one message per conversation unacknowledged', async () => {
  const chat = new ChatFixture();
  chat.server.isResponding = false;

  await chat.sendText('first 1', 'first');
  await chat.sendText('first 2', 'first');
  await chat.sendText('second 1', 'second');

  expect(chat.listDelivered()).toEqual(['first 1', 'second 1']);
});

it('holds later messages back while it retries a retryable error', async () => {
  const chat = new ChatFixture();
  chat.server.findRefusal = jest
    .fn()
    .mockReturnValueOnce({ code: 'internal_error', isRetryable: true });
  await chat.sendText('1');
  await chat.sendText('2');
  expect(chat.listDelivered()).toEqual([]);

  await advanceTime(1000);

  expect(chat.listDelivered()).toEqual(['1', '2']);
});

it('sends the messages behind one that is refused permanently', async () => {
  const chat = new ChatFixture({ isReachable: false });
  chat.server.findRefusal = ({ body }) => (body === '1' ? PERMANENT_REFUSAL : undefined);
  for (const body of ['1', '2']) await chat.sendText(body);

  await chat.restoreNetwork();

  expect(chat.listDelivered()).toEqual(['2']);
});

it('keeps a refused message as failed after a restart', async () => {
  const chat = new ChatFixture();
  chat.server.findRefusal = jest.fn().mockReturnValueOnce(PERMANENT_REFUSAL);
  await chat.sendText('1');

  await chat.restartClient();

  expect(chat.listQueued()).toMatchObject([{ body: '1', failure: { code: 'validation_failed' } }]);
});

it('removes an acknowledged message from storage', async () => {
  await new ChatFixture().sendText('Hello');
  expect(await listStorageKeys(KEY_PREFIX)).toEqual([]);
});

it('neither queues nor sends a message that cannot be stored', async () => {
  const chat = new ChatFixture();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'));

  await expect(chat.sendText('Hello')).rejects.toThrow('The disk is full');
  await advanceTime();

  expect([...chat.listQueued(), ...chat.listDelivered()]).toEqual([]);
});

it('sends a row of format version 1', async () => {
  await AsyncStorage.setItem(
    `${KEY_PREFIX}a`,
    '{"version":1,"message":{"clientMessageId":"a","conversationId":"first","type":"text","body":"Stored","sentAt":"2027-01-08T07:00:00.000Z","queueIndex":0}}',
  );
  const chat = new ChatFixture();
  await advanceTime();
  expect(chat.listDelivered()).toEqual(['Stored']);
});

it.each(['{"version":2,"message":{}}', '{"vers', 'null'])(
  'skips and keeps the row %s',
  async (row) => {
    await AsyncStorage.setItem(`${KEY_PREFIX}a`, row);
    const chat = new ChatFixture();

    await chat.sendText('Hello');

    expect(chat.listSendRequests()).toMatchObject([{ body: 'Hello' }]);
    expect(await AsyncStorage.getItem(`${KEY_PREFIX}a`)).toBe(row);
  },
);

it('delivers 300 messages once each and in order through overlapping faults', async () => {
  const chat = new ChatFixture();
  const bodies = Array.from({ length: 300 }, (_, index) => String(index));

  // The periods are coprime, so the faults occur in many combinations.
  for (const [index, body] of bodies.entries()) {
    chat.server.isResponding = index % 5 !== 0;
    chat.server.isReachable = index % 11 > 2;
    await chat.sendText(body);
    if (index % 7 === 0) chat.server.closeSockets();
    if (index % 13 === 0) await chat.restartClient();
    await advanceTime((index % 3) * 4000);
  }
  await chat.restoreNetwork();
  await advanceTime(60_000);

  expect(chat.listSendRequests().length).toBeGreaterThan(bodies.length);
  expect(chat.listDelivered()).toEqual(bodies);
});
