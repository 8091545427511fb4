import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Location } from '@/api/schema';
import { Notice } from '@/components/ui/Notice';
import { NEIGHBORHOOD_ZOOM } from '@/lib/map-protocol';

import { MapView } from './MapView';

/** Covers the 6-character geohash cell (1.2 × 0.6 km) around an approximate location. */
const APPROXIMATE_RADIUS_KM = 0.7;
const PREVIEW_ZOOM = 13;

export interface LocationMapProps {
  location: Location;
  /** Draws an area instead of a pin. */
  isApproximate?: boolean;
}

export function LocationMap({
  location,
  isApproximate,
  isPreview,
}: LocationMapProps & { isPreview?: boolean }): ReactNode {
  const { t } = useTranslation();
  const circle = { center: location, radiusKm: APPROXIMATE_RADIUS_KM };
  return (
    <MapView
      camera={{ center: location, zoom: isPreview ? PREVIEW_ZOOM : NEIGHBORHOOD_ZOOM }}
      overlays={isApproximate ? { circle } : { pin: location }}
      isPreview={isPreview}
      canRecenter
    >
      {isApproximate && !isPreview && <Notice message={t('map.approximateArea')} />}
    </MapView>
  );
}
