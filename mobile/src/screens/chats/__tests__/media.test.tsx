import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeAudioService } from '@dev/stand-ins/audio';
import { createFakeLocationService } from '@dev/stand-ins/location';
import { createFakeMediaPicker } from '@dev/stand-ins/media-picker';
import { doubleTapButton, enterText, pressButton, pressRole, restartApp } from '@tests/support/app';
import { chooseAttachment } from '@tests/support/chat';
import { PHOTO, VIDEO } from '@tests/support/files';
import { moveMap } from '@tests/support/map';
import { renderChat } from '@tests/support/memory-chat';

const VOICE_NOTE = { kind: 'audio', fileName: 'audio.m4a', bytes: 4000, durationMs: 12_000 };
const DOCUMENT = { kind: 'document', fileName: 'सिफ़ारिश.pdf', bytes: 60_000 };

const denyPermission = async () => false;

function suspendAttachmentStorage({ files }) {
  return jest.spyOn(files, 'storeAttachment').mockReturnValue(new Promise(() => undefined));
}

it('sends a photo with its caption', async () => {
  const { server } = await renderChat({ mediaPicker: createFakeMediaPicker([PHOTO]) });
  await pressButton('Camera');
  await enterText('Add a message (optional)', ' The kitchen ');

  await pressButton('Send');

  await waitFor(() =>
    expect(server.messages).toMatchObject([{ type: 'image', body: 'The kitchen' }]),
  );
});

it('stores a photo once after a double tap on Send', async () => {
  const { services } = await renderChat({ mediaPicker: createFakeMediaPicker([PHOTO]) });
  const storeAttachment = suspendAttachmentStorage(services);
  await pressButton('Camera');

  await doubleTapButton('Send');

  expect(storeAttachment).toHaveBeenCalledTimes(1);
});

it('shows the progress of an upload, and removes the message when it is cancelled', async () => {
  const { services } = await renderChat({ mediaPicker: createFakeMediaPicker([VIDEO]) });
  services.files.uploadFile.mockImplementation(
    (_url, _file, { onProgress }) => new Promise(() => onProgress(0.4)),
  );
  await chooseAttachment('Gallery');
  await pressButton('Send');
  expect(await screen.findByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();

  await pressButton('Stop sending');

  expect(screen.queryByRole('button', { name: 'Video' })).toBeNull();
});

it('recovers the photo and the draft after Android ends the app while the camera is open', async () => {
  const mediaPicker = {
    ...createFakeMediaPicker(),
    pickFiles: () => new Promise(() => undefined),
    recoverFiles: async () => [PHOTO],
  };
  const { server, services } = await renderChat({ mediaPicker });
  await enterText('Type a message', 'This is');
  await chooseAttachment('Camera');

  await restartApp(services);
  await screen.findByText('Send 1 file');
  await pressButton('Send');

  await waitFor(() => expect(server.messages).toMatchObject([{ type: 'image' }]));
  expect(await screen.findByLabelText('Type a message')).toHaveDisplayValue('This is');
});

it('ignores a second press while the camera is opening', async () => {
  const pickFiles = jest.fn(() => new Promise(() => undefined));
  await renderChat({ mediaPicker: { ...createFakeMediaPicker(), pickFiles } });
  await pressButton('Camera');

  await pressButton('Camera');

  expect(pickFiles).toHaveBeenCalledTimes(1);
});

it('reports a picker that fails', async () => {
  const pickFiles = () => Promise.reject(new Error('The image cannot be decoded'));
  await renderChat({ mediaPicker: { ...createFakeMediaPicker(), pickFiles } });
  await chooseAttachment('Gallery');
  expect(await screen.findByText(/could not get that file/)).toBeOnTheScreen();
});

it('downloads a video only when it is pressed', async () => {
  const { services, receiveFile } = await renderChat();
  const listDownloads = () =>
    services.files.downloadFile.mock.calls.map(([, path]) => path.fileName);
  await receiveFile(VIDEO);
  await waitFor(() => expect(listDownloads()).toEqual(['thumbnail.jpg']));

  await pressButton('Video');

  expect(await screen.findByTestId('video-player')).toBeOnTheScreen();
  expect(listDownloads()).toEqual(['thumbnail.jpg', VIDEO.fileName]);
});

it('opens a document from the cache the second time', async () => {
  const { services, receiveFile } = await renderChat();
  await receiveFile(DOCUMENT);

  await pressButton(/सिफ़ारिश.pdf/);
  await waitFor(() => expect(services.files.openFile).toHaveBeenCalledTimes(1));
  await pressButton(/सिफ़ारिश.pdf/);

  await waitFor(() => expect(services.files.openFile).toHaveBeenCalledTimes(2));
  expect(services.files.downloadFile).toHaveBeenCalledTimes(1);
});

it('explains that no app can open a document', async () => {
  const { services, receiveFile } = await renderChat();
  services.files.openFile.mockRejectedValue(new Error('No activity handles the intent'));
  await receiveFile(DOCUMENT);

  await pressButton(/सिफ़ारिश.pdf/);

  expect(await screen.findByText('No app on this phone can open this file.')).toBeOnTheScreen();
});

it('sends a voice note after the user has listened to it', async () => {
  const { server } = await renderChat();
  await pressButton('Record a voice note');
  await pressButton('Stop');
  await pressButton('Play');
  await screen.findByRole('button', { name: 'Pause' });

  await pressButton('Send');

  await waitFor(() => expect(server.messages).toMatchObject([{ type: 'audio' }]));
});

it('stores a voice note once after a double tap on Send', async () => {
  const { services } = await renderChat();
  const storeAttachment = suspendAttachmentStorage(services);
  await pressButton('Record a voice note');

  await doubleTapButton('Send');

  expect(storeAttachment).toHaveBeenCalledTimes(1);
});

it('stops a recording when another screen covers the chat', async () => {
  await renderChat();
  await pressButton('Record a voice note');
  await screen.findByRole('button', { name: 'Stop', disabled: false });

  await pressRole('link', 'Cook for a family of four');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it('uploads nothing when a recording is cancelled', async () => {
  const { services } = await renderChat();
  await pressButton('Record a voice note');

  await pressButton('Delete');

  await screen.findByLabelText('Type a message');
  expect(services.files.uploadFile).not.toHaveBeenCalled();
});

it('stops a recording before the five-minute limit', async () => {
  await renderChat();
  await pressButton('Record a voice note');
  await screen.findByRole('timer');

  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 298_000);
  const playButton = await screen
    .findByRole('button', { name: 'Play' })
    .finally(() => clock.mockRestore());

  expect(playButton).toBeOnTheScreen();
});

it('plays one voice note at a time', async () => {
  const audio = createFakeAudioService();
  const release = jest.fn();
  const createPlayer = jest.fn((...parameters) => ({
    ...audio.createPlayer(...parameters),
    release,
  }));
  const { receiveFile } = await renderChat({ audio: { ...audio, createPlayer } });
  await receiveFile(VOICE_NOTE);
  await pressButton('Play');
  await screen.findByRole('button', { name: 'Pause' });

  await receiveFile(VOICE_NOTE);
  await pressButton('Play');

  await waitFor(() => expect(createPlayer).toHaveBeenCalledTimes(2));
  expect(release).toHaveBeenCalledTimes(1);
});

it('shares the GPS position after a confirmation', async () => {
  const location = { lat: 12.9352, lng: 77.6245 };
  const { server } = await renderChat({ location: createFakeLocationService(location) });
  await chooseAttachment('Location');
  await screen.findByText('Share where you are?');
  expect(server.messages).toEqual([]);

  await pressButton('Share location');

  await waitFor(() => expect(server.messages).toMatchObject([{ location }]));
  expect(await screen.findByText(/^Near .+, Bengaluru$/)).toBeOnTheScreen();
});

it.each([
  ['camera', () => pressButton('Camera')],
  ['microphone', () => pressButton('Record a voice note')],
  ['location', () => chooseAttachment('Location')],
])('explains a denied %s permission and opens the settings', async (permission, startAction) => {
  const openSettings = jest.mocked(Linking.openSettings).mockClear();
  await renderChat({
    audio: { ...createFakeAudioService(), requestMicrophonePermission: denyPermission },
    location: { ...createFakeLocationService(), requestPermission: denyPermission },
    mediaPicker: { ...createFakeMediaPicker(), requestCameraPermission: denyPermission },
  });
  await startAction();
  expect(
    await screen.findByText(new RegExp(`${permission} in your phone's settings`)),
  ).toBeOnTheScreen();

  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('shares a pin that is chosen on the map', async () => {
  const location = { lat: 26.85, lng: 80.95 };
  const { server } = await renderChat();

  await chooseAttachment('Map');
  await moveMap(location, 15);
  await pressButton('Use this place');

  await waitFor(() => expect(server.messages).toMatchObject([{ location }]));
});

it('opens a shared location on the map', async () => {
  await renderChat();
  await chooseAttachment('Location');
  await pressButton('Share location');

  await pressButton(/Near .+, Bengaluru/);

  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeVisible();
});
