import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ApiError } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { translateError } from '@/i18n/translate-error';
import { useChatClient } from '@/providers/ChatProvider';
import { needsUpload, type QueuedMessage } from '@/stores/message-queue';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

/** Renders nothing unless the message's file is waiting for its upload, or uploading. */
export function UploadProgress({ message }: { message: QueuedMessage }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const client = useChatClient();
  const { clientMessageId, failure } = message;
  const percent = useStore(
    client.uploader.progressStore,
    (progress) => progress[clientMessageId] ?? 0,
  );
  if (failure || !needsUpload(message)) return null;
  return (
    <Row style={styles.progress}>
      <View
        accessible
        role="progressbar"
        aria-label={t('media.uploading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <Text variant="pill" color="onFill">
        {t('media.percent', { percent })}
      </Text>
      <IconButton
        icon="x"
        color="onFill"
        label={t('media.cancelUpload')}
        onPress={() => client.discardMessage(clientMessageId)}
      />
    </Row>
  );
}

/** Renders nothing unless the message was refused. */
export function FailureActions({ message }: { message: QueuedMessage }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const client = useChatClient();
  const { clientMessageId, failure } = message;
  if (!failure) return null;
  const error = new ApiError(
    failure.code,
    `Message ${clientMessageId} was refused`,
    failure.params,
  );
  return (
    <Stack style={styles.failure}>
      <Text variant="caption" color="red" role="alert">
        {translateError(error)}
      </Text>
      <Row canWrap gap="xs">
        <Button
          variant="ghost"
          label={t('common.delete')}
          onPress={() => client.discardMessage(clientMessageId)}
        />
        <Button
          variant="ghost"
          label={t('common.retry')}
          onPress={() => client.retryMessage(clientMessageId)}
        />
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: { paddingStart: SPACING.sm },
  track: {
    flex: 1,
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryPressed,
  },
  fill: { flex: 1, backgroundColor: colors.foreground.onFill },
  failure: { alignItems: 'flex-end', marginTop: SPACING.xs },
}));
