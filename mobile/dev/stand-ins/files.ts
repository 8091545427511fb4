import type { CachePath, FileService } from '@/services/files';

const getCacheKey = ({ directoryName, fileName }: CachePath): string =>
  `${directoryName}/${fileName}`;

/** Records where files are without storing or transferring their content. */
export function createFakeFileService(): FileService {
  const attachments = new Map<string, string>();
  const cachedFiles = new Map<string, string>();

  function deleteFile(uri: string): void {
    for (const [storedName, storedUri] of attachments) {
      if (storedUri === uri) attachments.delete(storedName);
    }
  }

  function moveToCache(uri: string, path: CachePath): string {
    deleteFile(uri);
    cachedFiles.set(getCacheKey(path), uri);
    return uri;
  }

  return {
    storeAttachment: async (uri, storedName) => void attachments.set(storedName, uri),
    findAttachment: (storedName) => attachments.get(storedName),
    findCachedFile: (path) => cachedFiles.get(getCacheKey(path)),
    moveToCache,
    deleteFile,
    downloadFile: async (url, path) => moveToCache(url, path),
    uploadFile: () => Promise.reject(new Error('The fake file service cannot upload')),
    openFile: () => Promise.resolve(),
    async clearFiles() {
      attachments.clear();
      cachedFiles.clear();
    },
  };
}
