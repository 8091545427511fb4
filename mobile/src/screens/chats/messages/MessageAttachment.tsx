import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Location } from '@/api/schema';
import { LocationMapModal } from '@/components/map/LocationMapModal';
import { showToast } from '@/components/ui/ToastHost';
import { useDownloadMedia } from '@/hooks/use-media';
import { formatFileSize, getFileExtension } from '@/lib/media';
import type { ChatMessage } from '@/lib/messages';
import { findNearestPlace } from '@/lib/places';
import { useServices } from '@/providers/services-context';

import { AttachmentCard } from './AttachmentCard';
import { ATTACHMENT_WIDTH, type BubbleColors } from './bubble-layout';
import { useMessageFile, type MessageFile } from './use-message-file';
import { VisualAttachment } from './VisualAttachment';
import { VoiceNotePlayer } from './VoiceNotePlayer';

export function MessageAttachment({
  message,
  colors,
}: {
  message: ChatMessage;
  colors: BubbleColors;
}): ReactNode {
  const { t } = useTranslation();
  const file = useMessageFile(message);
  if (message.location) return <LocationAttachment location={message.location} />;
  if (!file) return <AttachmentCard icon="slash" tone="muted" title={t('errors.not_found')} />;
  if (file.kind === 'document') return <DocumentAttachment file={file} />;
  if (file.kind !== 'audio') return <VisualAttachment file={file} />;
  return (
    <VoiceNotePlayer
      source={file.source}
      durationMs={file.durationMs ?? 0}
      color={colors.detail}
      style={{ width: ATTACHMENT_WIDTH }}
    />
  );
}

function LocationAttachment({ location }: { location: Location }): ReactNode {
  const { t } = useTranslation();
  const place = useMemo(() => findNearestPlace(location).label, [location]);
  const [isMapVisible, setIsMapVisible] = useState(false);
  return (
    <>
      <AttachmentCard
        icon="map-pin"
        tone="green"
        title={t('messageTypes.location')}
        subtitle={t('common.nearPlace', { place })}
        onPress={() => setIsMapVisible(true)}
      />
      {isMapVisible && (
        <LocationMapModal
          location={location}
          title={place}
          onClose={() => setIsMapVisible(false)}
        />
      )}
    </>
  );
}

function DocumentAttachment({ file }: { file: MessageFile }): ReactNode {
  const { t } = useTranslation();
  const { openFile } = useServices().files;
  const download = useDownloadMedia(file.source);

  function openDocument(uri: string): void {
    openFile(uri, file.media?.contentType).catch(() => showToast(t('media.noViewer'), 'error'));
  }

  return (
    <AttachmentCard
      icon="file-text"
      tone="purple"
      title={file.fileName}
      subtitle={[getFileExtension(file.fileName).toUpperCase(), formatFileSize(file.bytes)]
        .filter(Boolean)
        .join(' · ')}
      isPending={download.isPending}
      onPress={() => download.mutate(undefined, { onSuccess: openDocument })}
    />
  );
}
