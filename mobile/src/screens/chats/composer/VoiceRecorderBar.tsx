import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/ToastHost';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useSendMessage } from '@/hooks/use-messages';
import { formatPlayTime } from '@/lib/media';
import { useServices } from '@/providers/services-context';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { useVoiceRecording } from './use-voice-recording';
import { VoiceNotePlayer } from '../messages/VoiceNotePlayer';

// Android's recorder leaves an invalid file if it stops before it has received any sound.
const MIN_DURATION_MS = 500;

interface VoiceRecorderBarProps {
  conversationId: string;
  onClose: () => void;
}

/** Starts recording at once. The user can send directly, or stop and listen first. */
export function VoiceRecorderBar({ conversationId, onClose }: VoiceRecorderBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { audio, files } = useServices();
  const sendMessage = useSendMessage(conversationId);
  const recorderRef = useRef(null);
  const { isPending: isSending, runAction } = useExclusiveAction();
  const { durationMs, file, stopRecording } = useVoiceRecording(recorderRef, () => {
    showToast(t('voice.recordingError'), 'error');
    onClose();
  });
  const isTooShort = durationMs < MIN_DURATION_MS;
  useDiscardGuard(true);

  async function discardRecording(): Promise<void> {
    const recordedFile = await stopRecording();
    onClose();
    if (recordedFile) files.deleteFile(recordedFile.uri);
  }

  async function sendRecording(): Promise<void> {
    const recordedFile = await stopRecording();
    if (recordedFile && (await sendMessage({ type: 'audio', file: recordedFile }))) onClose();
  }

  return (
    <>
      <audio.Recorder ref={recorderRef} />
      {file ? (
        <VoiceNotePlayer source={file.uri} durationMs={file.durationMs ?? 0} color="secondary" />
      ) : (
        <Row justify="center" style={styles.status}>
          <Icon name="mic" color="red" />
          <Text variant="cardTitle" color="red" role="timer" style={styles.timer}>
            {formatPlayTime(durationMs)}
          </Text>
          <Text color="red">{t('voice.recording')}</Text>
        </Row>
      )}
      <Row canWrap gap="xs" justify="space-between">
        <Button
          variant="ghost"
          icon="trash-2"
          label={t('common.delete')}
          isDisabled={isSending}
          onPress={discardRecording}
        />
        {!file && (
          <Button
            variant="ghost"
            icon="stop-circle"
            label={t('common.stop')}
            isDisabled={isTooShort}
            onPress={stopRecording}
          />
        )}
        <RoundButton
          icon="send"
          label={t('chat.send')}
          isPending={isTooShort || isSending}
          onPress={() => runAction(sendRecording)}
        />
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  status: {
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.tint.red,
  },
  timer: { flexShrink: 0, fontVariant: ['tabular-nums'] },
}));
