import type { DocumentExportService } from '@/services/document-export';

export interface FakeDocumentExport extends DocumentExportService {
  /** The content of each shared file, by file name. A PDF's content is its HTML. */
  sharedFiles: Map<string, string>;
}

export function createFakeDocumentExport(): FakeDocumentExport {
  const sharedFiles = new Map<string, string>();
  async function shareFile(fileName: string, content: string): Promise<void> {
    sharedFiles.set(fileName, content);
  }
  return {
    sharedFiles,
    sharePdf: shareFile,
    shareJson: shareFile,
    deleteExports: async () => sharedFiles.clear(),
  };
}
