import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface DocumentExportService {
  /** Prints `html` on A4 pages and opens the system's share sheet. */
  sharePdf: (fileName: string, html: string) => Promise<void>;
  shareJson: (fileName: string, json: string) => Promise<void>;
  deleteExports: () => Promise<void>;
}

const A4_SIZE_POINTS = { width: 595, height: 842 };
// iOS ignores the @page rule of the document, from which Android takes the margins.
const IOS_MARGINS_POINTS = { top: 45, right: 45, bottom: 45, left: 45 };
export const PRINT_OPTIONS = { ...A4_SIZE_POINTS, margins: IOS_MARGINS_POINTS, textZoom: 100 };

// The receiving app can read a file after the share sheet closes, so files stay until sign-out.
export function getExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ idempotent: true });
  return directory;
}

export const documentExportService: DocumentExportService = {
  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ ...PRINT_OPTIONS, html });
    const file = new File(getExportDirectory(), fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareJson(fileName, json) {
    const file = new File(getExportDirectory(), fileName);
    file.create({ overwrite: true });
    await file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async deleteExports() {
    getExportDirectory().delete();
  },
};
