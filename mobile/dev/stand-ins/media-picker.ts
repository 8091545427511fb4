import type { LocalFile } from '@/lib/media';
import type { MediaPicker } from '@/services/media-picker';

/** A picker in which the user always chooses `files`. */
export function createFakeMediaPicker(files: LocalFile[] = []): MediaPicker {
  return {
    requestCameraPermission: () => Promise.resolve(true),
    pickFiles: () => Promise.resolve(files),
    recoverFiles: () => Promise.resolve([]),
  };
}
