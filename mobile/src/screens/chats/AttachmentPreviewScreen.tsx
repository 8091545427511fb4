import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useSendMessage } from '@/hooks/use-messages';
import { MESSAGE_LENGTH } from '@/lib/chat-limits';
import { findTextError } from '@/lib/field-schemas';
import { formatFileSize, type LocalFile } from '@/lib/media';
import { normalizeText } from '@/lib/text';
import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/providers/services-context';
import { COLORS, RADIUS } from '@/theme';

import { MESSAGE_TYPE_ICONS } from './messages/message-icons';

/** Shows picked files before they are sent. The caption goes with the first one. */
export function AttachmentPreviewScreen({
  navigation,
  route,
}: ScreenProps<'AttachmentPreview'>): ReactNode {
  const { t } = useTranslation();
  const { conversationId, files } = route.params;
  const { deleteFile } = useServices().files;
  const sendMessage = useSendMessage(conversationId);
  const [caption, setCaption] = useState('');
  const { isPending: isSending, runAction } = useExclusiveAction();
  const [unsentFiles] = useState(() => new Set(files));
  const captionError = findTextError(caption, MESSAGE_LENGTH);
  const disableGuard = useDiscardGuard(caption !== '' || isSending);

  useEffect(
    () => () => unsentFiles.forEach(({ uri }) => deleteFile(uri)),
    [deleteFile, unsentFiles],
  );

  async function sendFiles(): Promise<void> {
    for (const file of unsentFiles) {
      const body = (file === files[0] && normalizeText(caption)) || undefined;
      if (!(await sendMessage({ type: file.kind, file, body }))) return;
      unsentFiles.delete(file);
    }
    disableGuard();
    navigation.goBack();
  }

  return (
    <Screen title={t('media.previewTitle', { count: files.length })}>
      <ScrollBody
        footer={
          <Button
            icon="send"
            label={t('chat.send')}
            isPending={isSending}
            isDisabled={captionError !== undefined}
            onPress={() => runAction(sendFiles)}
          />
        }
      >
        {files.map((file) => (
          <FilePreview key={file.uri} file={file} isOnlyFile={files.length === 1} />
        ))}
        <TextField
          label={t('media.caption')}
          value={caption}
          error={captionError}
          onChange={setCaption}
        />
      </ScrollBody>
    </Screen>
  );
}

function FilePreview({ file, isOnlyFile }: { file: LocalFile; isOnlyFile: boolean }): ReactNode {
  const { t } = useTranslation();
  const { VideoPlayer } = useServices();
  // Several players would all play at once.
  const [isPlayable, setIsPlayable] = useState(isOnlyFile);
  const { kind, uri, fileName, bytes } = file;
  const label = kind === 'document' ? fileName : t(`messageTypes.${kind}`);

  if (kind === 'image')
    return (
      <Image
        accessible
        accessibilityLabel={label}
        source={uri}
        contentFit="contain"
        style={styles.frame}
      />
    );
  if (kind === 'video' && isPlayable) {
    return (
      <View style={styles.frame}>
        <VideoPlayer uri={uri} label={label} onError={() => setIsPlayable(false)} />
      </View>
    );
  }
  return (
    <EmptyState icon={MESSAGE_TYPE_ICONS[kind]} title={label} message={formatFileSize(bytes)} />
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.dark.card,
  },
});
