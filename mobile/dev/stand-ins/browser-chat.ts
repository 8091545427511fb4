import type { FileService } from '@/services/files';
import type { MediaPicker } from '@/services/media-picker';
import { openSocket } from '@/services/socket';
import type { Services } from '@/services/types';
import { VideoPlayer } from '@/services/VideoPlayer';
import { ZoomView } from '@/services/ZoomView';

import { createFakeFileService } from './files';
import { createFakeMediaPicker } from './media-picker';

/** Keeps files as object URLs. */
function createBrowserFileService(): FileService {
  const files = createFakeFileService();
  return {
    ...files,
    async downloadFile(url, path, { headers, signal }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      return files.moveToCache(URL.createObjectURL(await response.blob()), path);
    },
    async uploadFile(url, { uri, fileName }, { headers, signal }) {
      const body = new FormData();
      body.append('file', await (await fetch(uri)).blob(), fileName);
      const response = await fetch(url, { method: 'POST', body, headers, signal });
      return { status: response.status, body: await response.text() };
    },
    openFile: async (uri) => void window.open(uri),
  };
}

const pickFiles: MediaPicker['pickFiles'] = (source) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        [...(input.files ?? [])].map((file) => {
          const visualKind = file.type.startsWith('video/') ? 'video' : 'image';
          return {
            kind: source === 'document' ? 'document' : visualKind,
            uri: URL.createObjectURL(file),
            fileName: file.name,
            bytes: file.size,
          };
        }),
      );
    input.click();
  });

export function createBrowserChatServices(): Partial<Services> {
  // On a phone, a multiline field is as high as its text.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>textarea { field-sizing: content }</style>',
  );
  return {
    // A browser sends no header with the handshake, so the dev server reads the query string.
    openSocket: (url, token, listeners) =>
      openSocket(`${url}?accessToken=${token}`, token, listeners),
    files: createBrowserFileService(),
    mediaPicker: { ...createFakeMediaPicker(), pickFiles },
    VideoPlayer,
    ZoomView,
  };
}
