import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { LocalFile } from '@/lib/media';
import { getExportDirectory, PRINT_OPTIONS } from '@/services/document-export';
import { describeFile, DOCUMENT_TYPES } from '@/services/media-picker';
import type { Services } from '@/services/types';

import { createFakePushService } from './push';

async function pickDocuments(): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ type: DOCUMENT_TYPES, copyToCacheDirectory: false });
  const [asset] = assets ?? [];
  if (!asset) return [];
  const file = new File(Paths.cache, randomUUID());
  await new File(asset.uri).copy(file);
  return [{ ...describeFile('document', file.uri), fileName: asset.name }];
}

async function sharePdf(fileName: string, html: string): Promise<void> {
  const { base64 } = await printToFileAsync({ ...PRINT_OPTIONS, html, base64: true });
  const file = new File(getExportDirectory(), fileName);
  await file.write(base64!, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'application/pdf' });
}

/**
 * Replaces what fails in Expo Go. It has no device token. On Android, the document picker and the
 * printer write outside the project's cache directory, where expo-file-system has no permission.
 */
export function adaptServicesToExpoGo(services: Services): Services {
  const { documentExport, mediaPicker } = services;
  const push = createFakePushService();
  if (Platform.OS !== 'android') return { ...services, push };
  return {
    ...services,
    push,
    documentExport: { ...documentExport, sharePdf },
    mediaPicker: {
      ...mediaPicker,
      pickFiles: (source) =>
        source === 'document' ? pickDocuments() : mediaPicker.pickFiles(source),
    },
  };
}
