/** Limits of chat and media that the server also enforces. */
import type { MediaKind } from '@/api/schema';

import type { Range } from './limits';

export const MEGABYTE = 1024 * 1024;

export const MAX_MEGABYTES: Record<MediaKind, number> = {
  image: 10,
  audio: 10,
  video: 50,
  document: 20,
};
export const MAX_AUDIO_DURATION_MS = 5 * 60_000;
export const MESSAGE_LENGTH: Range = { min: 0, max: 4000 };
export const REPORT_NOTE_LENGTH: Range = { min: 0, max: 1000 };
