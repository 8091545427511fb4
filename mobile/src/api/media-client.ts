import { onlineManager } from '@tanstack/react-query';

import type { LocalFile, RemoteFile } from '@/lib/media';
import type { TransferOptions } from '@/services/files';
import type { Services } from '@/services/types';

import { createAuthHeaders, unwrapResponse, type ApiResult } from './client';
import { ApiError } from './errors';
import type { MediaResponse } from './schema';

type TransferControls = Omit<TransferOptions, 'headers'>;

/** Streams files to and from the API. Both methods reject with an `ApiError`. */
export interface MediaClient {
  uploadMedia: (file: LocalFile, controls?: TransferControls) => Promise<MediaResponse>;
  /** Returns the URI of the cached file, after downloading it if necessary. */
  downloadMedia: (file: RemoteFile, controls?: TransferControls) => Promise<string>;
}

function parseUploadResponse(status: number, body: string): ApiResult<MediaResponse> {
  try {
    const content = JSON.parse(body);
    return status === 201
      ? { data: content, response: { ok: true, status } }
      : { error: content, response: { ok: false, status } };
  } catch {
    return { error: body, response: { ok: false, status } };
  }
}

export function createMediaClient(
  { apiUrl, files }: Pick<Services, 'apiUrl' | 'files'>,
  token: string,
): MediaClient {
  const headers = createAuthHeaders(token);
  return {
    uploadMedia: (file, controls) =>
      unwrapResponse(
        files
          .uploadFile(`${apiUrl}/media?kind=${file.kind}`, file, { ...controls, headers })
          .then(({ status, body }) => parseUploadResponse(status, body)),
      ),

    async downloadMedia(file, controls) {
      try {
        return (
          files.findCachedFile(file) ??
          (await files.downloadFile(apiUrl + file.url, file, { ...controls, headers }))
        );
      } catch (cause) {
        const code = onlineManager.isOnline() ? 'internal_error' : 'offline';
        throw new ApiError(code, `The download of ${file.url} failed: ${String(cause)}`);
      }
    },
  };
}
