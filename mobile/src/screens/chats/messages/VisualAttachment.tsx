import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatFileSize, formatPlayTime } from '@/lib/media';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { ATTACHMENT_WIDTH } from './bubble-layout';
import { MediaImage } from './MediaImage';
import type { MessageFile } from './use-message-file';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

function getAspectRatio({ width, height }: MessageFile): number {
  if (!width || !height) return 1;
  return Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height));
}

/** The thumbnail of a photo or video. Its size is known before it loads, so the list never jumps. */
export function VisualAttachment({ file }: { file: MessageFile }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { kind, media, previewSource, durationMs, bytes } = file;
  return (
    <Pressable
      role="button"
      aria-label={t(`messageTypes.${kind}`)}
      disabled={!media}
      onPress={() => media && navigation.navigate('MediaViewer', { media })}
      style={({ pressed }) => [
        styles.frame,
        { aspectRatio: getAspectRatio(file) },
        pressed && styles.pressed,
      ]}
    >
      {kind === 'image' && <Icon name="image" size={32} />}
      {previewSource !== undefined && <MediaImage source={previewSource} />}
      {kind === 'video' && (
        <>
          <View style={styles.playIcon}>
            <Icon name="play" size={28} color="onFill" />
          </View>
          <Row gap="xs" style={styles.videoDetails}>
            <Icon name="video" size={12} color="onFill" />
            <Text variant="pill" color="onFill">
              {[formatPlayTime(durationMs ?? 0), formatFileSize(bytes)].join(' · ')}
            </Text>
          </Row>
        </>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: ATTACHMENT_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.border,
  },
  pressed: { opacity: 0.8 },
  playIcon: { padding: SPACING.md, borderRadius: RADIUS.pill, backgroundColor: colors.backdrop },
  videoDetails: {
    position: 'absolute',
    start: SPACING.sm,
    bottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.backdrop,
  },
}));
