import { screen } from '@testing-library/react-native';

import { enterText } from '@tests/support/app';
import { sendText } from '@tests/support/chat';
import { countMessageRenders, renderLoadedChat } from '@tests/support/message-renders';

const HISTORY_LENGTH = 10_000;

it('renders no message for a keystroke', async () => {
  await renderLoadedChat(HISTORY_LENGTH);
  expect(screen.getByTestId('message-list').props.data).toHaveLength(HISTORY_LENGTH);
  expect(await countMessageRenders(() => enterText('Type a message', 'H'))).toBe(0);
});

it('renders at most 3 messages for a received one', async () => {
  const { receiveMessage } = await renderLoadedChat(HISTORY_LENGTH);
  const renderCount = await countMessageRenders(async () => {
    await receiveMessage({ body: 'Namaste' });
    await screen.findByText('Namaste');
  });
  expect([1, 2, 3]).toContain(renderCount);
});

it('renders at most 3 messages for a sent one, from queued to read', async () => {
  const { receiveEvent } = await renderLoadedChat(HISTORY_LENGTH);
  const renderCount = await countMessageRenders(async () => {
    await sendText('Hello');
    await screen.findByRole('img', { name: 'Sent' });
    await receiveEvent('read', { sequenceNumber: HISTORY_LENGTH + 1 });
    await screen.findByRole('img', { name: 'Read' });
  });
  expect([1, 2, 3]).toContain(renderCount);
});
