import { t } from 'i18next';

import type { MediaResponse } from '@/api/schema';
import type { CachePath } from '@/services/files';

import { MAX_MEGABYTES, MEGABYTE } from './chat-limits';

/** The properties that a file has both before and after its upload. */
export type FileDetails = Pick<MediaResponse, 'kind' | 'fileName' | 'bytes'> &
  Partial<Pick<MediaResponse, 'width' | 'height' | 'durationMs'>>;

/** A temporary file from a picker or the recorder. */
export type LocalFile = FileDetails & { uri: string };

/** A file on the server, with its path in the download cache. */
export type RemoteFile = CachePath & { url: string };

export function getOriginalFile({ id, url, fileName }: MediaResponse): RemoteFile {
  return { url, directoryName: id, fileName };
}

export function getThumbnailFile({ id, thumbnailUrl }: MediaResponse): RemoteFile | undefined {
  if (!thumbnailUrl) return undefined;
  return { url: thumbnailUrl, directoryName: `${id}-thumbnail`, fileName: 'thumbnail.jpg' };
}

export function isOversized({ kind, bytes }: FileDetails): boolean {
  return bytes > MAX_MEGABYTES[kind] * MEGABYTE;
}

/** Returns the extension without its dot, or an empty string. */
export function getFileExtension(fileName: string): string {
  return /\.(\w{1,5})$/.exec(fileName)?.[1] ?? '';
}

export function formatFileSize(bytes: number): string {
  return bytes < MEGABYTE
    ? t('media.kilobytes', { size: Math.ceil(bytes / 1024) })
    : t('media.megabytes', { size: (bytes / MEGABYTE).toFixed(1) });
}

/** Formats a duration as `m:ss`. */
export function formatPlayTime(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
