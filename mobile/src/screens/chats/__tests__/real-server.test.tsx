import { act, screen, waitFor } from '@testing-library/react-native';

import { unwrapResponse } from '@/api/client';
import { ACCOUNT_KEY_PREFIX, listStorageKeys } from '@/stores/storage-keys';
import { createFakeMediaPicker } from '@dev/stand-ins/media-picker';
import { createApplication } from '@dev/support/accounts';
import { createProfessional, listItems } from '@tests/support/accounts';
import {
  enterText,
  pressButton,
  pressCard,
  pressRole,
  renderApp,
  restartApp,
} from '@tests/support/app';
import {
  chooseAttachment,
  createConversation,
  createRealTransport,
  listMessages,
  openApplicantChat,
  sendFromOtherPhone,
  sendText,
} from '@tests/support/chat';
import { PHOTO } from '@tests/support/files';
import { network } from '@tests/support/network';

async function renderHomeowner(overrides = {}) {
  const records = await createConversation();
  const services = await renderApp(records.homeowner, { ...createRealTransport(), ...overrides });
  const receiveText = (body: string) =>
    sendFromOtherPhone(records.professional, records.conversation.id, { body });
  return { ...records, services, receiveText };
}

describe('the Chats tab', () => {
  it('counts unread messages until the chat is opened', async () => {
    const { receiveText } = await renderHomeowner();
    await receiveText('Namaste');
    await receiveText('Are you there?');
    expect(
      await screen.findByRole('tab', { name: 'Chats', value: { text: '2' } }),
    ).toBeOnTheScreen();

    await pressRole('tab', 'Chats');
    await pressButton(/Lakshmi Gowda/);
    await screen.findByText('Namaste');
    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Chats' })).not.toHaveAccessibilityValue({
      text: /\d/,
    });
  });

  it('moves the conversation with the newest message to the top', async () => {
    const { homeowner, job, receiveText } = await renderHomeowner();
    const other = await createProfessional({ displayName: 'Meena Gowda' });
    await createApplication(other, job.id);
    const { id } = await unwrapResponse(
      other.api.POST('/conversations', { body: { userId: homeowner.id } }),
    );
    await receiveText('First');
    await sendFromOtherPhone(other, id, { body: 'Second' });
    await pressRole('tab', 'Chats');
    await screen.findByText('Second');

    await receiveText('Third');

    await screen.findByText('Third');
    expect(screen.getAllByRole('button', { name: /Gowda/ })[0]).toHaveTextContent(/Lakshmi/);
  });

  it('opens a cached chat after a restart without a network', async () => {
    const { services, receiveText } = await renderHomeowner();
    await openApplicantChat();
    await receiveText('Namaste');
    await receiveText('Are you there?');
    await screen.findByText('Namaste');
    await restartApp(services);
    await pressRole('tab', 'Chats');
    await screen.findByText('Are you there?');

    await act(() => network.setOnline(false));
    await restartApp(services);
    await pressRole('tab', 'Chats');
    await pressButton(/Lakshmi Gowda/);

    expect(await screen.findByText('Namaste')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  it('shows a new applicant without a refresh', async () => {
    const { job } = await renderHomeowner();
    await pressCard(job.title);
    await screen.findByText('Lakshmi Gowda');

    await createApplication(await createProfessional({ displayName: 'Meena Das' }), job.id);

    expect(await screen.findByText('Meena Das')).toBeOnTheScreen();
  });

  it('opens the chat from a message notification', async () => {
    const { homeowner, receiveText } = await renderHomeowner();
    await pressButton('Notifications');
    await receiveText('Namaste');
    const [notification] = await listItems(homeowner, '/notifications');

    await pressCard(notification.title);

    expect(await screen.findByText('Namaste')).toBeOnTheScreen();
  });
});

describe('uploads', () => {
  it('delivers a photo', async () => {
    const { professional, conversation } = await renderHomeowner({
      mediaPicker: createFakeMediaPicker([PHOTO]),
    });
    await openApplicantChat();
    await chooseAttachment('Gallery');

    await pressButton('Send');

    await screen.findByRole('img', { name: 'Sent' });
    expect(await listMessages(professional, conversation.id)).toMatchObject([
      { media: { contentType: 'image/jpeg' } },
    ]);
  });

  it('explains why an image named cv.pdf is refused', async () => {
    await renderHomeowner({
      mediaPicker: createFakeMediaPicker([{ ...PHOTO, kind: 'document', fileName: 'cv.pdf' }]),
    });
    await openApplicantChat();
    await chooseAttachment('Document');

    await pressButton('Send');

    expect(await screen.findByText('This kind of file cannot be sent.')).toBeOnTheScreen();
  });
});

describe('blocks and reports', () => {
  it('removes the composer when the user blocks the other member', async () => {
    const { homeowner, professional } = await renderHomeowner();
    await openApplicantChat();
    await pressButton('More options');
    await pressButton('Block');
    await screen.findByText('Block Lakshmi Gowda?');

    await pressButton('Block');

    await screen.findByText('You blocked this person.');
    expect(screen.queryByLabelText('Type a message')).toBeNull();
    expect(await listItems(homeowner, '/blocks')).toMatchObject([
      { user: { id: professional.id } },
    ]);
  });

  it('restores the composer when the user unblocks the other member', async () => {
    const { homeowner, professional, conversation } = await createConversation();
    await sendFromOtherPhone(professional, conversation.id, { body: 'Namaste' });
    await homeowner.api.PUT('/blocks/{userId}', { params: { path: { userId: professional.id } } });
    await renderApp(homeowner, createRealTransport());
    await pressRole('tab', 'Chats');
    await pressButton(/Lakshmi Gowda/);

    await pressButton('Unblock');

    expect(await screen.findByLabelText('Type a message')).toBeOnTheScreen();
  });

  it('fails a message and removes the composer after the other member has blocked', async () => {
    const { homeowner, professional } = await renderHomeowner();
    await openApplicantChat();
    await sendText('Hello');
    await screen.findByRole('img', { name: 'Sent' });
    await professional.api.PUT('/blocks/{userId}', { params: { path: { userId: homeowner.id } } });

    await sendText('Are you there?');

    expect(await screen.findByRole('img', { name: 'Not sent' })).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByLabelText('Type a message')).toBeNull());
  });

  it('keeps the report for a retry when the response is lost', async () => {
    await renderHomeowner();
    await openApplicantChat();
    await pressButton('More options');
    await pressButton('Report');
    await pressRole('radio', 'Abuse or harassment');
    network.dropNextResponse(/POST \/reports/);
    await pressButton('Send report');
    await screen.findByText('Try again when online');

    await pressButton('Send report');

    expect(await screen.findByText('Thank you. We have your report.')).toBeOnTheScreen();
  });
});

describe('the end of an account or login', () => {
  it('hides a cached location after its sender deletes their account', async () => {
    const { professional, conversation, services } = await renderHomeowner();
    await sendFromOtherPhone(professional, conversation.id, {
      type: 'location',
      location: { lat: 12.9352, lng: 77.6245 },
    });
    await openApplicantChat();
    await screen.findByText(/^Near /);

    await unwrapResponse(professional.api.DELETE('/me'));
    await restartApp(services);
    await pressRole('tab', 'Chats');
    await pressButton(/Deleted user/);

    await screen.findByText('This person has left Aangan.');
    expect(screen.queryByText(/^Near /)).toBeNull();
  });

  it('hides a cached caption after its sender deletes their account', async () => {
    const { professional, conversation, services } = await renderHomeowner();
    await sendFromOtherPhone(professional, conversation.id, {
      type: 'location',
      location: { lat: 12.9352, lng: 77.6245 },
      body: 'My house is behind the temple',
    });
    await openApplicantChat();
    await screen.findByText('My house is behind the temple');

    await unwrapResponse(professional.api.DELETE('/me'));
    await restartApp(services);
    await pressRole('tab', 'Chats');
    await pressButton(/Deleted user/);

    await screen.findByText('This is no longer available.');
    expect(screen.queryByText('My house is behind the temple')).toBeNull();
  });

  it('clears the queue, drafts and files when the login is revoked', async () => {
    const { homeowner, professional, conversation, services } = await renderHomeowner();
    const clearFiles = jest.spyOn(services.files, 'clearFiles');
    await openApplicantChat();
    await act(() => network.setOnline(false));
    await sendText('Queued');
    await enterText('Type a message', 'Draft');
    await screen.unmount();
    network.setOnline(true);
    await homeowner.api.DELETE('/auth/session');

    await renderApp(homeowner, services);

    await waitFor(async () => expect(await listStorageKeys(ACCOUNT_KEY_PREFIX)).toEqual([]));
    expect(clearFiles).toHaveBeenCalled();
    expect(await listMessages(professional, conversation.id)).toEqual([]);
  });
});

it('shares the draft between two screens of one conversation', async () => {
  await renderHomeowner();
  await openApplicantChat();
  await pressButton(/Lakshmi Gowda/);
  await screen.findByRole('button', { name: 'Invite to a job' });
  await pressButton('Message');
  await enterText('Type a message', 'Can you come at 7?');

  await pressButton('Back');
  await pressButton('Back');

  expect(await screen.findByLabelText('Type a message')).toHaveDisplayValue('Can you come at 7?');
});
