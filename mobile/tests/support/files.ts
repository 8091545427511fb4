import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import type { LocalFile } from '@/lib/media';
import { createFakeFileService } from '@dev/stand-ins/files';

const BOUNDARY = 'test-multipart-boundary';
const PHOTO_PATH = path.join(__dirname, '../../assets/logo.png');

/** A real image, which the server accepts. */
export const PHOTO: LocalFile = {
  kind: 'image',
  uri: PHOTO_PATH,
  fileName: 'logo.png',
  bytes: statSync(PHOTO_PATH).size,
};

export const VIDEO: LocalFile = {
  kind: 'video',
  uri: 'file:///video.mp4',
  fileName: 'video.mp4',
  bytes: 5_000_000,
  durationMs: 9000,
};

/** A file service whose uploads reach the real server. A file's URI is its path on this machine. */
export function createUploadingFileService() {
  return {
    ...createFakeFileService(),
    uploadFile: jest.fn(async (url, { uri, fileName }, { headers }) => {
      const content = Buffer.concat([
        Buffer.from(
          `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="${fileName}"\r\n\r\n`,
        ),
        readFileSync(uri),
        Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
      ]);
      const response = await fetch(url, {
        method: 'POST',
        headers: { ...headers, 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` },
        body: new Uint8Array(content),
      });
      return { status: response.status, body: await response.text() };
    }),
  };
}
