import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Stack } from '@/components/ui/Layout';
import { MAX_ZOOM, MIN_ZOOM } from '@/lib/map-protocol';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme';

interface MapControlsProps {
  zoom: number | undefined;
  isLocating: boolean;
  onZoom: (delta: number) => void;
  onLocate: () => void;
  onRecenter?: () => void;
}

export function MapControls({
  zoom,
  isLocating,
  onZoom,
  onLocate,
  onRecenter,
}: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.controls}>
      {onRecenter && (
        <View style={styles.group}>
          <IconButton icon="map-pin" label={t('map.recenter')} onPress={onRecenter} />
        </View>
      )}
      <View style={styles.group}>
        <IconButton
          icon="plus"
          label={t('map.zoomIn')}
          isDisabled={zoom === MAX_ZOOM}
          onPress={() => onZoom(1)}
        />
        <IconButton
          icon="minus"
          label={t('map.zoomOut')}
          isDisabled={zoom === MIN_ZOOM}
          onPress={() => onZoom(-1)}
        />
      </View>
      <View style={styles.group}>
        {isLocating ? (
          <ActivityIndicator aria-label={t('common.loading')} style={styles.spinner} />
        ) : (
          <IconButton icon="crosshair" label={t('map.locate')} onPress={onLocate} />
        )}
      </View>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The bottom offset clears the page's attribution and, in a mirrored layout, its scale bar.
  controls: { position: 'absolute', end: SPACING.md, bottom: 52 },
  group: {
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: RADIUS.field,
    backgroundColor: colors.page,
  },
  spinner: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
}));
