import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Location } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useCurrentLocation } from '@/hooks/use-current-location';
import { NEIGHBORHOOD_ZOOM } from '@/lib/map-protocol';
import { useServices } from '@/providers/services-context';
import { createThemedStyles, SPACING } from '@/theme';

import { MapControls } from './MapControls';
import { useMapPage, type MapPageOptions } from './use-map-page';

interface MapViewProps extends MapPageOptions, PropsWithChildren {
  /** Has no buttons and ignores touches, so that it can be part of a scrolling screen. */
  isPreview?: boolean;
  /** Adds a button that returns to `camera`. */
  canRecenter?: boolean;
}

/** The offline map. It fills its parent, and its children float over its top edge. */
export function MapView({
  camera,
  overlays,
  onViewportChange,
  onMarkerPress,
  isPreview,
  canRecenter,
  children,
}: MapViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { WebView } = useServices().map;
  const currentLocation = useCurrentLocation();
  const [gpsLocation, setGpsLocation] = useState<Location>();
  const [zoom, setZoom] = useState<number>();
  const gpsFailure = currentLocation.data?.failure;
  const { status, webViewKey, webViewProps, sendMessage, reloadPage } = useMapPage({
    camera,
    overlays: { ...overlays, userLocation: gpsLocation ?? overlays.userLocation },
    onMarkerPress,
    onViewportChange(viewport) {
      if (gpsFailure) currentLocation.reset();
      setZoom(viewport.zoom);
      onViewportChange?.(viewport);
    },
  });

  async function showCurrentLocation(): Promise<void> {
    const { location } = await currentLocation.mutateAsync();
    if (!location) return;
    setGpsLocation(location);
    sendMessage({ type: 'setCamera', camera: { center: location, zoom: NEIGHBORHOOD_ZOOM } });
  }

  if (status === 'failed') {
    return (
      <Stack gap="sm" style={[styles.map, styles.failure]}>
        <Notice tone="red" icon="alert-circle" message={t('map.loadFailed')} />
        <Button variant="ghost" icon="refresh-cw" label={t('common.retry')} onPress={reloadPage} />
      </Stack>
    );
  }

  return (
    <View style={styles.map}>
      <View aria-hidden={isPreview} style={[StyleSheet.absoluteFill, isPreview && styles.preview]}>
        {webViewProps && <WebView key={webViewKey} {...webViewProps} />}
      </View>
      {status === 'loading' && (
        <ActivityIndicator
          size="large"
          aria-label={t('common.loading')}
          style={[StyleSheet.absoluteFill, styles.map]}
        />
      )}
      <Stack gap="sm" style={styles.floatingContent}>
        {gpsFailure ? (
          <Notice tone="amber" message={t(`map.gpsFailures.${gpsFailure}`)} />
        ) : (
          children
        )}
      </Stack>
      {status === 'ready' && !isPreview && (
        <MapControls
          zoom={zoom}
          isLocating={currentLocation.isPending}
          onZoom={(delta) => sendMessage({ type: 'changeZoom', delta })}
          onLocate={showCurrentLocation}
          onRecenter={canRecenter ? () => sendMessage({ type: 'setCamera', camera }) : undefined}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { flexGrow: 1, backgroundColor: colors.tint.muted },
  failure: { justifyContent: 'center', padding: SPACING.lg },
  preview: { pointerEvents: 'none' },
  floatingContent: { padding: SPACING.md, pointerEvents: 'box-none' },
}));
