import { screen } from '@testing-library/react-native';

import * as bubbleModule from '@/screens/chats/messages/MessageBubble';

import { renderChat } from './memory-chat';

const renderBubble = jest.spyOn(bubbleModule, 'MessageBubble');

/** Opens a chat whose whole history is loaded. */
export async function renderLoadedChat(historyLength: number) {
  const chat = await renderChat({ historyLength, pageSize: historyLength });
  await screen.findByText(`Message ${historyLength}`);
  return chat;
}

/** Returns how many message bubbles rendered during `action`, first renders included. */
export async function countMessageRenders(action: () => Promise<unknown>) {
  renderBubble.mockClear();
  await action();
  return renderBubble.mock.calls.length;
}
