import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput } from 'react-native';

import type { ConversationResponse } from '@/api/schema';
import { PinPickerModal } from '@/components/map/PinPickerModal';
import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { usePermissionExplanation } from '@/hooks/use-permission-explanation';
import { containsPhoneNumber } from '@/lib/messages';
import { useServices } from '@/providers/services-context';
import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
  useColors,
} from '@/theme';

import { useCloseOnBack } from '../use-close-on-back';
import { AttachmentPanel } from './AttachmentPanel';
import { QuickReplies } from './QuickReplies';
import { useAttachmentActions } from './use-attachment-actions';
import { useDraft } from './use-draft';
import { VoiceRecorderBar } from './VoiceRecorderBar';
import { stopPlayback } from '../messages/use-playback';

export function Composer({ conversation }: { conversation: ConversationResponse }): ReactNode {
  const styles = useStyles();
  const { requestMicrophonePermission } = useServices().audio;
  const explainPermission = usePermissionExplanation();
  const [isRecording, setIsRecording] = useState(false);

  async function startRecording(): Promise<void> {
    stopPlayback();
    if (await requestMicrophonePermission()) setIsRecording(true);
    else await explainPermission('microphone');
  }

  return (
    <Stack gap="sm" style={styles.composer}>
      {isRecording ? (
        <VoiceRecorderBar conversationId={conversation.id} onClose={() => setIsRecording(false)} />
      ) : (
        <TextComposer conversationId={conversation.id} onRecord={startRecording} />
      )}
    </Stack>
  );
}

function TextComposer({
  conversationId,
  onRecord,
}: {
  conversationId: string;
  onRecord: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { foreground } = useColors();
  const draft = useDraft(conversationId);
  const { attachContent, isLocating, pinPicker } = useAttachmentActions(conversationId);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const closePanel = (): void => setIsPanelOpen(false);
  useCloseOnBack(isPanelOpen, closePanel);

  function togglePanel(): void {
    Keyboard.dismiss();
    setIsPanelOpen(!isPanelOpen);
  }

  return (
    <>
      {draft.isEmpty && !isPanelOpen && <QuickReplies conversationId={conversationId} />}
      {containsPhoneNumber(draft.text) && (
        <Notice tone="amber" icon="shield" message={t('chat.phoneNumberHint')} />
      )}
      {isLocating && <Notice icon="crosshair" message={t('shareLocation.locating')} />}
      <FieldError message={draft.error} />
      <Row align="flex-end">
        <Row isFlexible align="flex-end" style={styles.field}>
          <TextInput
            multiline
            aria-label={t('chat.placeholder')}
            placeholder={t('chat.placeholder')}
            placeholderTextColor={foreground.muted}
            value={draft.text}
            onChangeText={draft.changeText}
            onFocus={closePanel}
            style={styles.input}
          />
          <IconButton
            icon={isPanelOpen ? 'x' : 'paperclip'}
            color="secondary"
            label={isPanelOpen ? t('common.close') : t('chat.attach')}
            onPress={togglePanel}
          />
          {draft.isEmpty && !isPanelOpen && (
            <IconButton
              icon="camera"
              color="secondary"
              label={t('media.camera')}
              onPress={() => attachContent('photoCamera')}
            />
          )}
        </Row>
        {draft.isEmpty ? (
          <RoundButton icon="mic" label={t('voice.record')} onPress={onRecord} />
        ) : (
          <RoundButton icon="send" label={t('chat.send')} onPress={draft.sendDraft} />
        )}
      </Row>
      {pinPicker && <PinPickerModal {...pinPicker} />}
      {isPanelOpen && (
        <AttachmentPanel
          onSelect={(source) => {
            closePanel();
            void attachContent(source);
          }}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  composer: {
    padding: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  field: {
    gap: 0,
    paddingEnd: SPACING.xs,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.page,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 120,
    paddingStart: SPACING.lg,
    paddingVertical: 11,
    fontSize: TYPOGRAPHY.input.fontSize,
    color: colors.foreground.default,
  },
}));
