import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useChatStore } from '@/stores/chat';
import { createFakePushService } from '@dev/stand-ins/push';
import { enterText, pressButton, pressRole, restartApp } from '@tests/support/app';
import { openApplicantChat, sendText } from '@tests/support/chat';
import { renderChat } from '@tests/support/memory-chat';

const findMark = (name: string) => screen.findByRole('img', { name });
const listFrames = (server, event: string) =>
  server.receivedFrames.filter((frame) => frame.event === event);

afterEach(() => focusManager.setFocused(undefined));

it('marks a message as sent, and then as read', async () => {
  const { receiveEvent } = await renderChat();
  await sendText('Hello');
  expect(await findMark('Sent')).toBeOnTheScreen();

  await receiveEvent('read', { sequenceNumber: 1 });

  expect(await findMark('Read')).toBeOnTheScreen();
});

it('shows a refused message as failed, and sends it on a retry', async () => {
  const { server } = await renderChat();
  server.findRefusal = jest.fn().mockReturnValueOnce({ code: 'user_blocked', isRetryable: false });
  await sendText('Hello');
  expect(await findMark('Not sent')).toBeOnTheScreen();
  expect(screen.getByText('You cannot contact this person.')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(await findMark('Sent')).toBeOnTheScreen();
});

it('restores the text if the message cannot be stored', async () => {
  await renderChat();
  await enterText('Type a message', 'Hello');
  // The first write clears the draft, and the second stores the message.
  jest
    .mocked(AsyncStorage.setItem)
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error('The disk is full'));

  await pressButton('Send');

  expect(await screen.findByText(/could not save this message/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Type a message')).toHaveDisplayValue('Hello');
});

it('sends 4,000 emoji', async () => {
  const { server } = await renderChat();
  await sendText('🙏'.repeat(4000));
  await waitFor(() => expect(server.messages).toMatchObject([{ body: '🙏'.repeat(4000) }]));
});

it('keeps a text above the length limit in the composer', async () => {
  const { server } = await renderChat();
  await sendText('a'.repeat(4001));
  expect(screen.getByText('Use 4000 letters or fewer.')).toBeOnTheScreen();
  expect(server.messages).toEqual([]);
});

it('shows typing until the message arrives', async () => {
  const { receiveEvent, receiveMessage } = await renderChat();
  await receiveEvent('typing');
  expect(await screen.findByText('typing…')).toBeOnTheScreen();

  await receiveMessage({ body: 'Namaste' });

  expect(screen.queryByText('typing…')).toBeNull();
});

it('signals that the user is typing', async () => {
  const { server } = await renderChat();
  await enterText('Type a message', 'H');
  expect(listFrames(server, 'typing')).toHaveLength(1);
});

it('reports a message as read only once the app is in the foreground', async () => {
  const { server, receiveMessage } = await renderChat();
  await act(() => focusManager.setFocused(false));
  await receiveMessage({ body: 'Namaste' });
  await screen.findByText('Namaste');
  expect(listFrames(server, 'read')).toEqual([]);

  await act(() => focusManager.setFocused(true));

  expect(listFrames(server, 'read')).toMatchObject([{ data: { sequenceNumber: 1 } }]);
});

it("shows a quick reply in the reader's language", async () => {
  const { receiveMessage } = await renderChat();
  await receiveMessage({ quickReplyCode: 'on_my_way', body: 'मैं रास्ते में हूँ।' });
  expect(await screen.findByText('I am on my way.')).toBeOnTheScreen();
});

it('sends a quick reply with its code', async () => {
  const { server } = await renderChat();
  await pressButton('When can you start?');
  await waitFor(() =>
    expect(server.messages).toMatchObject([{ quickReplyCode: 'when_can_you_start' }]),
  );
});

it('warns about a phone number, and still sends it', async () => {
  const { server } = await renderChat();
  await enterText('Type a message', '९८७६५ ४३२१०');
  expect(screen.getByText(/This looks like a phone number/)).toBeOnTheScreen();

  await pressButton('Send');

  await waitFor(() => expect(server.messages).toHaveLength(1));
});

it('keeps the draft across a restart', async () => {
  const { services } = await renderChat();
  await enterText('Type a message', 'Can you');

  // The store outlives restartApp. Unlike setState, a mutation leaves its stored copy intact.
  useChatStore.getState().drafts = {};
  await restartApp(services);
  await openApplicantChat();

  expect(screen.getByLabelText('Type a message')).toHaveDisplayValue('Can you');
});

it('asks for the push permission after the first message only', async () => {
  const push = { ...createFakePushService(), requestPermission: jest.fn(async () => undefined) };
  const { server } = await renderChat({ push });
  expect(push.requestPermission).not.toHaveBeenCalled();

  await sendText('1');
  await sendText('2');

  await waitFor(() => expect(server.messages).toHaveLength(2));
  expect(push.requestPermission).toHaveBeenCalledTimes(1);
});

it('loads older messages at the top of the history', async () => {
  await renderChat({ historyLength: 60 });
  await screen.findByText('Message 60');
  expect(screen.getByTestId('message-list').props.data).toHaveLength(50);

  await fireEvent(screen.getByTestId('message-list'), 'endReached');

  await waitFor(() => expect(screen.getByTestId('message-list').props.data).toHaveLength(60));
});

it('fetches every page of missed messages after reconnecting', async () => {
  const { server, receiveMessage } = await renderChat({ historyLength: 1, pageSize: 2 });
  await screen.findByText('Message 1');
  server.isResponding = false;
  for (const number of [2, 3, 4, 5, 6]) await receiveMessage({ body: `Message ${number}` });

  server.isResponding = true;
  await act(async () => server.closeSockets());

  await waitFor(() => expect(screen.getAllByText(/^Message \d$/)).toHaveLength(6));
});

it('stores no row near the 2 MB limit of Android for 3 MB of chat', async () => {
  const { server, receiveMessage } = await renderChat({ pageSize: 300 });
  server.isResponding = false;
  for (let index = 0; index < 260; index += 1) await receiveMessage({ body: 'अ'.repeat(4000) });
  await receiveMessage({ body: 'Last message' });
  await act(async () => server.closeSockets());
  await screen.findByText('Last message');

  const rows = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, row]) => row);

  expect(rows.some((row) => row.includes('Last message'))).toBe(true);
  expect(Math.max(...rows.map((row) => Buffer.byteLength(row)))).toBeLessThan(1_500_000);
});

it("opens the conversation's job", async () => {
  const { job } = await renderChat();
  await pressRole('link', job.title);
  expect(await screen.findByText(job.description)).toBeOnTheScreen();
});
