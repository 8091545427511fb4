import { getOriginalFile } from '@/lib/media';
import { advanceTime, ChatFixture } from '@tests/support/chat-client';
import { PHOTO, VIDEO } from '@tests/support/files';

function stallNextUpload(chat: ChatFixture) {
  chat.files.uploadFile.mockReturnValueOnce(new Promise(() => undefined));
}

it('sends a file that was queued before a restart', async () => {
  const chat = new ChatFixture({ isReachable: false });
  await chat.sendFile(PHOTO);

  await chat.restartClient();
  await chat.restoreNetwork();

  expect(chat.listDelivered()).toEqual([PHOTO.fileName]);
});

it('sends text and photos while a video is uploading', async () => {
  const chat = new ChatFixture();
  stallNextUpload(chat);

  await chat.sendFile(VIDEO);
  await chat.sendText('Hello');
  await chat.sendFile(PHOTO);

  expect(chat.listDelivered()).toEqual(['Hello', PHOTO.fileName]);
});

it('keeps photos in order when an upload has to be retried', async () => {
  const chat = new ChatFixture();
  chat.files.uploadFile.mockRejectedValueOnce(new Error('Connection reset'));
  await chat.sendFile({ ...PHOTO, uri: 'file:///1.jpg', fileName: '1.jpg' });
  await chat.sendFile({ ...PHOTO, uri: 'file:///2.jpg', fileName: '2.jpg' });

  await advanceTime(1000);

  expect(chat.listDelivered()).toEqual(['1.jpg', '2.jpg']);
});

it("retries after a proxy's error page", async () => {
  const chat = new ChatFixture();
  chat.files.uploadFile.mockResolvedValueOnce({ status: 502, body: '<h1>Bad Gateway</h1>' });
  await chat.sendFile(PHOTO);

  await advanceTime(1000);

  expect(chat.listDelivered()).toEqual([PHOTO.fileName]);
});

it('fails a message whose file the server refuses', async () => {
  const chat = new ChatFixture();
  const body = JSON.stringify({ code: 'media_unsupported', message: '', params: {} });
  chat.files.uploadFile.mockResolvedValueOnce({ status: 422, body });

  await chat.sendFile(PHOTO);

  expect(chat.listQueued()).toMatchObject([{ failure: { code: 'media_unsupported' } }]);
});

it('fails a message whose file is no longer on the phone', async () => {
  const chat = new ChatFixture({ isReachable: false });
  await chat.sendFile(PHOTO);
  await chat.files.clearFiles();

  await chat.restoreNetwork();

  expect(chat.listQueued()).toMatchObject([{ failure: { code: 'media_not_found' } }]);
});

it('does not repeat a finished upload after a restart', async () => {
  const chat = new ChatFixture();
  chat.server.isResponding = false;
  await chat.sendFile(VIDEO);

  await chat.restartClient();

  expect(chat.files.uploadFile).toHaveBeenCalledTimes(1);
});

it('uploads a file again if the server has deleted the first upload', async () => {
  const chat = new ChatFixture();
  chat.files.uploadFile.mockResolvedValueOnce({ status: 201, body: '{"id":"expired"}' });

  await chat.sendFile(PHOTO);

  expect(chat.listDelivered()).toEqual([PHOTO.fileName]);
});

it('aborts the upload and deletes the file of a discarded message', async () => {
  const chat = new ChatFixture();
  stallNextUpload(chat);
  await chat.sendFile(VIDEO);
  const [{ clientMessageId, attachment }] = chat.listQueued();

  chat.client.discardMessage(clientMessageId);

  expect(chat.files.uploadFile.mock.lastCall[2].signal.aborted).toBe(true);
  expect(chat.files.findAttachment(attachment.storedName)).toBeUndefined();
});

it('aborts a running upload at sign-out', async () => {
  const chat = new ChatFixture();
  stallNextUpload(chat);
  await chat.sendFile(VIDEO);

  chat.client.disconnect();

  expect(chat.files.uploadFile.mock.lastCall[2].signal.aborted).toBe(true);
});

it('moves a sent file to the download cache', async () => {
  const chat = new ChatFixture();
  await chat.sendFile(VIDEO);
  const [{ media }] = chat.server.messages;
  expect(chat.files.findCachedFile(getOriginalFile(media))).toBe(VIDEO.uri);
});

it('deletes a sent file that cannot be moved to the download cache', async () => {
  const chat = new ChatFixture();
  const deleteFile = jest.spyOn(chat.files, 'deleteFile');
  jest.spyOn(chat.files, 'moveToCache').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await chat.sendFile(VIDEO);

  expect(deleteFile).toHaveBeenCalledWith(VIDEO.uri);
});
