import type { MessageType } from '@/api/schema';
import type { IconName } from '@/components/ui/Icon';

export const MESSAGE_TYPE_ICONS: Record<Exclude<MessageType, 'text'>, IconName> = {
  image: 'image',
  audio: 'mic',
  video: 'video',
  document: 'file-text',
  location: 'map-pin',
};
