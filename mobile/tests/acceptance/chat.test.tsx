import { act, screen } from '@testing-library/react-native';

import { MEGABYTE } from '@/lib/chat-limits';
import { createFakeMediaPicker } from '@dev/stand-ins/media-picker';
import type { Account } from '@dev/support/accounts';
import { pressButton, pressCard, pressRole, renderApp, switchAccount } from '@tests/support/app';
import {
  chooseAttachment,
  createConversation,
  createRealTransport,
  listMessages,
  openApplicantChat,
  sendFromOtherPhone,
  sendText,
} from '@tests/support/chat';
import { VIDEO } from '@tests/support/files';
import { network } from '@tests/support/network';

/** Checks all text and props, so a number in an accessibility label also fails. */
function expectNoPhoneNumber(accounts: Account[]) {
  const renderedText = screen.container
    .queryAll(() => true)
    .flatMap(({ props, children }) => [...Object.values(props), ...children])
    .filter((value) => typeof value === 'string')
    .join('|')
    .replace(/[\s-]/g, '');
  expect(renderedText).toMatch(/LakshmiGowda|AnanyaRao/);
  for (const { phone } of accounts) expect(renderedText).not.toContain(phone);
}

test('6. a text sent offline is queued, and is delivered once after reconnecting', async () => {
  const { homeowner, professional, conversation } = await createConversation();
  await renderApp(homeowner, createRealTransport());
  await openApplicantChat();

  await act(() => network.setOnline(false));
  await sendText('Can you come on Monday?');
  expect(await screen.findByRole('img', { name: 'Waiting to send' })).toBeOnTheScreen();

  await act(() => network.setOnline(true));
  expect(await screen.findByRole('img', { name: 'Sent' })).toBeOnTheScreen();
  expect(await listMessages(professional, conversation.id)).toHaveLength(1);

  await switchAccount(professional, createRealTransport());
  await pressRole('tab', 'Chats');
  await pressButton(/Ananya Rao/);
  await screen.findByLabelText('Type a message');
  expect(await screen.findAllByText('Can you come on Monday?')).toHaveLength(1);
});

test('7. a 60 MB video is rejected with the size message, and nothing is uploaded', async () => {
  const { homeowner, conversation } = await createConversation();
  const { files } = await renderApp(homeowner, {
    ...createRealTransport(),
    mediaPicker: createFakeMediaPicker([{ ...VIDEO, bytes: 60 * MEGABYTE }]),
  });
  await openApplicantChat();

  await chooseAttachment('Gallery');

  expect(
    await screen.findByText('This file is too big. You can send up to 50 MB.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
  expect(await listMessages(homeowner, conversation.id)).toEqual([]);
  expect(files.uploadFile).not.toHaveBeenCalled();
});

test('8. the homeowner sees no phone number in the chat or on the profile', async () => {
  const { homeowner, professional, conversation } = await createConversation();
  await sendFromOtherPhone(professional, conversation.id, { body: 'Namaste' });
  await renderApp(homeowner, createRealTransport());

  await openApplicantChat();
  await screen.findByText('Namaste');
  expectNoPhoneNumber([homeowner, professional]);

  await pressCard('Lakshmi Gowda');
  await screen.findByText('Experience');
  expectNoPhoneNumber([homeowner, professional]);
});

test('8. the professional sees no phone number on the job or in the chat', async () => {
  const { homeowner, professional, conversation, job } = await createConversation();
  await sendFromOtherPhone(homeowner, conversation.id, { body: 'Namaste' });
  await renderApp(professional, createRealTransport());

  await pressCard(job.title);
  await screen.findByText('Ananya Rao');
  expectNoPhoneNumber([homeowner, professional]);

  await pressButton('Message');
  await screen.findByText('Namaste');
  expectNoPhoneNumber([homeowner, professional]);
});
