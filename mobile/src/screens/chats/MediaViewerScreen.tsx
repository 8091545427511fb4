import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { MediaResponse } from '@/api/schema';
import { QueryPlaceholder } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useMediaUri } from '@/hooks/use-media';
import { getOriginalFile, getThumbnailFile } from '@/lib/media';
import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/providers/services-context';
import { ColorSchemeContext, SPACING } from '@/theme';

import { MediaImage } from './messages/MediaImage';

/** Shows a photo or video on a dark screen in both colour schemes. Leaving cancels the download. */
export function MediaViewerScreen({ route }: ScreenProps<'MediaViewer'>): ReactNode {
  const { t } = useTranslation();
  const { media } = route.params;
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <Screen title={t(`messageTypes.${media.kind}`)}>
        <MediaContent media={media} />
      </Screen>
    </ColorSchemeContext>
  );
}

function MediaContent({ media }: { media: MediaResponse }): ReactNode {
  const { t } = useTranslation();
  const { VideoPlayer, ZoomView } = useServices();
  const [percent, setPercent] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const query = useMediaUri(getOriginalFile(media), (fraction) =>
    setPercent(Math.floor(fraction * 100)),
  );
  const label = t(`messageTypes.${media.kind}`);

  if (hasFailed)
    return <EmptyState icon="video-off" tone="muted" title={t('media.playbackError')} />;
  if (query.data && media.kind === 'video')
    return <VideoPlayer uri={query.data} label={label} onError={() => setHasFailed(true)} />;
  if (query.data) {
    return (
      <ZoomView>
        <Image
          accessible
          accessibilityLabel={label}
          source={query.data}
          contentFit="contain"
          allowDownscaling={false}
          style={styles.image}
        />
      </ZoomView>
    );
  }

  const thumbnail = getThumbnailFile(media);
  return (
    <>
      <Stack isFlexible>
        {thumbnail && <MediaImage source={thumbnail} contentFit="contain" />}
      </Stack>
      {query.isFetching ? (
        <Row justify="center" style={styles.progress}>
          <ActivityIndicator aria-label={t('common.loading')} />
          <Text>{t('media.percent', { percent })}</Text>
        </Row>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ image: { flex: 1 }, progress: { padding: SPACING.lg } });
