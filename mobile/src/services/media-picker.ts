import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { MediaKind } from '@/api/schema';
import type { LocalFile } from '@/lib/media';

export type PickerSource = 'photoCamera' | 'videoCamera' | 'gallery' | 'singlePhoto' | 'document';

export interface MediaPicker {
  requestCameraPermission: () => Promise<boolean>;
  /** Returns temporary copies, with photos resized. The result is empty if the user cancels. */
  pickFiles: (source: PickerSource) => Promise<LocalFile[]>;
  /** Returns the result of a picker that was open when Android ended the app. */
  recoverFiles: () => Promise<LocalFile[]>;
}

const MAX_PHOTO_SIDE = 1600;
const JPEG_QUALITY = 0.8;
const MAX_SELECTION_COUNT = 10;
// Android's camera records about 2 MB a second, so a longer video would exceed the size limit.
const MAX_RECORDED_VIDEO_SECONDS = 20;
export const DOCUMENT_TYPES = [
  'application/pdf',
  'application/msword',
  'application/vnd.ms-excel',
  'application/vnd.ms-powerpoint',
  'application/vnd.oasis.opendocument.presentation',
  'application/vnd.oasis.opendocument.spreadsheet',
  'application/vnd.oasis.opendocument.text',
  'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
];

export function describeFile(kind: MediaKind, uri: string): LocalFile {
  const { size, extension } = new File(uri);
  return { kind, uri, bytes: size, fileName: `${kind}${extension}` };
}

async function resizePhoto(sourceUri: string): Promise<LocalFile> {
  // The bounds apply while decoding, so a 50-megapixel photo is never in memory at full size.
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_PHOTO_SIDE,
    maxHeight: MAX_PHOTO_SIDE,
  });
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  context.release();
  image.release();
  new File(sourceUri).delete();
  return { ...describeFile('image', uri), width, height };
}

async function convertResult({ assets }: ImagePicker.ImagePickerResult): Promise<LocalFile[]> {
  const files: LocalFile[] = [];
  // Sequential, because each decoded photo takes several megabytes.
  for (const { type, uri, width, height, duration } of assets ?? []) {
    files.push(
      type === 'video'
        ? { ...describeFile('video', uri), width, height, durationMs: duration }
        : await resizePhoto(uri),
    );
  }
  return files;
}

async function pickDocuments(): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ type: DOCUMENT_TYPES, copyToCacheDirectory: true });
  return (assets ?? []).map(({ uri, name }) => ({
    ...describeFile('document', uri),
    fileName: name,
  }));
}

const PICKERS: Record<PickerSource, () => Promise<LocalFile[]>> = {
  photoCamera: () => ImagePicker.launchCameraAsync({ mediaTypes: 'images' }).then(convertResult),
  videoCamera: () =>
    ImagePicker.launchCameraAsync({
      mediaTypes: 'videos',
      videoMaxDuration: MAX_RECORDED_VIDEO_SECONDS,
      videoQuality: ImagePicker.UIImagePickerControllerQualityType.VGA640x480,
    }).then(convertResult),
  gallery: () =>
    ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      selectionLimit: MAX_SELECTION_COUNT,
      // An iPhone stores HEVC, which many low-cost Android phones cannot play.
      videoExportPreset: ImagePicker.VideoExportPreset.H264_960x540,
    }).then(convertResult),
  singlePhoto: () =>
    ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' }).then(convertResult),
  document: pickDocuments,
};

export const mediaPicker: MediaPicker = {
  async requestCameraPermission() {
    return (await ImagePicker.requestCameraPermissionsAsync()).granted;
  },
  pickFiles: (source) => PICKERS[source](),
  async recoverFiles() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? convertResult(result) : [];
  },
};
