import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';

import { selectEvictedEntries } from '@/lib/cache-eviction';
import { MEGABYTE } from '@/lib/chat-limits';

/** A file in the download cache. Its directory is unique, so it can keep its own name. */
export interface CachePath {
  directoryName: string;
  fileName: string;
}

export interface TransferOptions {
  headers: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export interface FileService {
  /** Moves a temporary file to a directory that the system does not purge. */
  storeAttachment: (uri: string, storedName: string) => Promise<void>;
  /** Returns the URI, which must not be persisted: on iOS it changes with each app update. */
  findAttachment: (storedName: string) => string | undefined;
  findCachedFile: (path: CachePath) => string | undefined;
  moveToCache: (uri: string, path: CachePath) => string;
  deleteFile: (uri: string) => void;
  /** Downloads into the cache, and returns the file's URI. */
  downloadFile: (url: string, path: CachePath, options: TransferOptions) => Promise<string>;
  /** Resolves for any HTTP status. */
  uploadFile: (
    url: string,
    file: { uri: string; fileName: string },
    options: TransferOptions,
  ) => Promise<{ status: number; body: string }>;
  /** Opens the system's viewer. Rejects if no installed app can show the file. */
  openFile: (uri: string, mimeType?: string) => Promise<void>;
  /** Deletes all attachments, downloads and cached profile photos. */
  clearFiles: () => Promise<void>;
}

const MAX_CACHE_BYTES = 200 * MEGABYTE;

const getAttachmentDirectory = (): Directory => new Directory(Paths.document, 'attachments');
const getCacheDirectory = (): Directory => new Directory(Paths.cache, 'media');

function createDirectory(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function findUri(file: File): string | undefined {
  return file.exists ? file.uri : undefined;
}

function getCachedFile({ directoryName, fileName }: CachePath): File {
  // expo-file-system does not escape these characters, and java.net.URI rejects them.
  return new File(getCacheDirectory(), directoryName, fileName.replace(/[[\]^|]/g, '_'));
}

function trimCache(maxBytes: number): void {
  const directory = createDirectory(getCacheDirectory());
  if ((directory.size ?? 0) <= maxBytes) return;
  const entries = directory.list().map((entry) => ({ entry, ...entry.info() }));
  for (const { entry } of selectEvictedEntries(entries, maxBytes)) entry.delete();
}

function moveToCache(uri: string, path: CachePath): string {
  const destination = getCachedFile(path);
  createDirectory(destination.parentDirectory);
  new File(uri).moveSync(destination, { overwrite: true });
  trimCache(MAX_CACHE_BYTES);
  return destination.uri;
}

export const fileService: FileService = {
  storeAttachment: (uri, storedName) =>
    new File(uri).move(new File(createDirectory(getAttachmentDirectory()), storedName)),
  findAttachment: (storedName) => findUri(new File(getAttachmentDirectory(), storedName)),
  findCachedFile: (path) => findUri(getCachedFile(path)),
  moveToCache,
  deleteFile: (uri) => deleteEntry(new File(uri)),

  async downloadFile(url, path, { onProgress, ...options }) {
    // Android writes directly to the destination, where a partial file would count as cached.
    const partialFile = new File(createDirectory(getCacheDirectory()), randomUUID());
    try {
      await File.downloadFileAsync(url, partialFile, {
        ...options,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(bytesWritten / totalBytes),
      });
      return moveToCache(partialFile.uri, path);
    } finally {
      deleteEntry(partialFile);
    }
  },

  uploadFile: (url, { uri, fileName }, { onProgress, ...options }) =>
    new File(uri).upload(url, {
      ...options,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: { fileName },
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    }),

  openFile: (uri, mimeType) => new File(uri).preview({ mimeType }),

  async clearFiles() {
    deleteEntry(getAttachmentDirectory());
    deleteEntry(getCacheDirectory());
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
