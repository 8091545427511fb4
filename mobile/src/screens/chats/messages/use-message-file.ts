import { useMemo } from 'react';

import type { MediaResponse } from '@/api/schema';
import type { MediaSource } from '@/hooks/use-media';
import { getOriginalFile, getThumbnailFile, type FileDetails } from '@/lib/media';
import { isQueued, type ChatMessage } from '@/lib/messages';
import { useServices } from '@/providers/services-context';
import type { FileService } from '@/services/files';
import type { Attachment } from '@/stores/message-queue';

export interface MessageFile extends FileDetails {
  source: MediaSource;
  previewSource?: MediaSource;
  /** Undefined until the message is sent. */
  media?: MediaResponse;
}

function describeAttachment(attachment: Attachment, files: FileService): MessageFile | undefined {
  const source = files.findAttachment(attachment.storedName);
  if (!source) return undefined;
  return { ...attachment, source, previewSource: attachment.kind === 'image' ? source : undefined };
}

function describeMedia(media: MediaResponse, files: FileService): MessageFile {
  const source = getOriginalFile(media);
  const cachedPhotoUri = media.kind === 'image' ? files.findCachedFile(source) : undefined;
  return { ...media, media, source, previewSource: cachedPhotoUri ?? getThumbnailFile(media) };
}

/** Describes a message's file in one way before and after it is sent. */
export function useMessageFile(message: ChatMessage): MessageFile | undefined {
  const { files } = useServices();
  return useMemo(() => {
    if (isQueued(message))
      return message.attachment && describeAttachment(message.attachment, files);
    return message.media ? describeMedia(message.media, files) : undefined;
  }, [files, message]);
}
