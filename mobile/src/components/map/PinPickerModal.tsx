import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Location } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { MIN_ZOOM, NEIGHBORHOOD_ZOOM, type Viewport } from '@/lib/map-protocol';
import { assessPin, type PinAssessment } from '@/lib/pin';
import { SPACING } from '@/theme';

import { MapModal } from './MapModal';
import { MapView } from './MapView';

const INDIA_VIEWPORT: Viewport = { center: { lat: 22, lng: 80 }, zoom: MIN_ZOOM };

interface PinPickerModalProps {
  /** Without one, the map starts with all of India. */
  initialLocation?: Location | null;
  /** The caller unmounts the picker in this callback, as in `onClose`. */
  onConfirm: (location: Location) => void;
  onClose: () => void;
}

function PinGuidance({ assessment }: { assessment: PinAssessment }): ReactNode {
  const { t } = useTranslation();
  if (assessment.status === 'outsideIndia')
    return <Notice tone="red" icon="alert-circle" message={t('area.failures.outsideIndia')} />;
  if (assessment.status !== 'valid')
    return <Notice icon="zoom-in" message={t('map.picker.zoomIn')} />;

  const place = assessment.placeLabel;
  const distance = Math.round(assessment.placeDistanceKm);
  return (
    <Card>
      <View accessible aria-live="polite">
        <Text variant="bodyStrong">
          {distance > 1
            ? t('map.picker.distanceFrom', { distance, place })
            : t('common.nearPlace', { place })}
        </Text>
        <Text variant="caption" color="muted">
          {t('map.picker.hint')}
        </Text>
      </View>
    </Card>
  );
}

export function PinPickerModal({
  initialLocation,
  onConfirm,
  onClose,
}: PinPickerModalProps): ReactNode {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState<Viewport>();
  const assessment = useMemo(() => viewport && assessPin(viewport), [viewport]);
  return (
    <MapModal title={t('map.picker.title')} onClose={onClose}>
      <MapView
        camera={
          initialLocation ? { center: initialLocation, zoom: NEIGHBORHOOD_ZOOM } : INDIA_VIEWPORT
        }
        overlays={{ hasCenterPin: true }}
        onViewportChange={setViewport}
      >
        {assessment && <PinGuidance assessment={assessment} />}
      </MapView>
      <View style={styles.footer}>
        <Button
          icon="check"
          label={t('map.picker.confirm')}
          isDisabled={assessment?.status !== 'valid'}
          onPress={viewport && (() => onConfirm(viewport.center))}
        />
      </View>
    </MapModal>
  );
}

const styles = StyleSheet.create({ footer: { padding: SPACING.lg } });
