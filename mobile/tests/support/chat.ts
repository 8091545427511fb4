import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import NodeWebSocket from 'ws';

import { createAuthHeaders, unwrapResponse } from '@/api/client';
import type { MessageSendRequest } from '@/api/schema';
import { openSocket } from '@/services/socket';
import type { Account } from '@dev/support/accounts';

import { API_URL, listItems } from './accounts';
import { enterText, pressButton, pressCard } from './app';
import { createUploadingFileService } from './files';
import { createAppliedJob } from './hiring';

/** Creates the empty conversation of Ananya Rao, a homeowner, and her applicant Lakshmi Gowda. */
export async function createConversation() {
  const records = await createAppliedJob();
  const body = { userId: records.professional.id };
  const conversation = await unwrapResponse(records.homeowner.api.POST('/conversations', { body }));
  return { ...records, conversation };
}

/** Overrides for `renderApp` that send chat messages and files to the real server. */
export function createRealTransport() {
  return { openSocket, files: createUploadingFileService() };
}

/** Sends a message from another phone, which the simulated network does not affect. */
export async function sendFromOtherPhone(
  sender: Account,
  conversationId: string,
  content: Partial<MessageSendRequest>,
) {
  const socket = new NodeWebSocket(`${API_URL}/ws`, { headers: createAuthHeaders(sender.token) });
  await once(socket, 'open');
  const data = { clientMessageId: randomUUID(), conversationId, type: 'text', ...content };
  socket.send(JSON.stringify({ event: 'message.send', data }));
  await once(socket, 'message');
  socket.close();
}

/** Returns the messages that the real server has stored, oldest first. */
export function listMessages(member: Account, conversationId: string) {
  return listItems(member, `/conversations/${conversationId}/messages`);
}

/** Opens the chat with the only applicant, from the homeowner's Home. */
export async function openApplicantChat() {
  await pressCard('Cook for a family of four');
  await pressButton('Message');
  await screen.findByLabelText('Type a message');
}

export async function sendText(text: string) {
  await enterText('Type a message', text);
  await pressButton('Send');
}

export async function chooseAttachment(source: string) {
  await pressButton('Attach');
  await pressButton(source);
}
