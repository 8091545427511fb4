import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { useDownloadMedia, type MediaSource } from '@/hooks/use-media';
import { formatPlayTime } from '@/lib/media';
import { MIN_TARGET_SIZE, SPACING, useColors, type ForegroundColor } from '@/theme';

import { usePlayback } from './use-playback';

interface VoiceNotePlayerProps extends Pick<ViewProps, 'style'> {
  source: MediaSource;
  durationMs: number;
  color: ForegroundColor;
}

export function VoiceNotePlayer({
  source,
  durationMs,
  color,
  style,
}: VoiceNotePlayerProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const download = useDownloadMedia(source);
  const { playback, startPlayback } = usePlayback();
  const isOnFill = color === 'onFill';
  const accentColor = isOnFill ? colors.foreground.onFill : colors.primary;

  function togglePlayback(): void {
    if (!playback) download.mutate(undefined, { onSuccess: startPlayback });
    else if (playback.isPlaying) playback.player.pause();
    else playback.player.play();
  }

  return (
    <Row gap="xs" style={[styles.player, style]}>
      <RoundButton
        variant={isOnFill ? 'surface' : 'primary'}
        icon={playback?.isPlaying ? 'pause' : 'play'}
        label={playback?.isPlaying ? t('voice.pause') : t('voice.play')}
        isPending={download.isPending}
        onPress={togglePlayback}
      />
      <Slider
        accessibilityLabel={t('messageTypes.audio')}
        disabled={!playback}
        maximumValue={durationMs}
        value={playback?.positionMs ?? 0}
        onSlidingComplete={playback?.player.seekTo}
        minimumTrackTintColor={accentColor}
        maximumTrackTintColor={isOnFill ? colors.primaryPressed : colors.fieldOutline}
        thumbTintColor={accentColor}
        style={styles.slider}
      />
      <Text variant="label" color={color} style={styles.time}>
        {formatPlayTime(playback?.positionMs ?? durationMs)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  player: { padding: SPACING.xs, paddingEnd: SPACING.sm, paddingBottom: 0 },
  slider: { flex: 1, height: MIN_TARGET_SIZE },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
