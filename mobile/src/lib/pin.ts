/** The rules for a pin that the user places on the map. */
import type { Location } from '@/api/schema';

import type { AreaValue } from './field-schemas';
import { MIN_PIN_ZOOM, type Viewport } from './map-protocol';
import { findNearestPlace, isInIndia, measureDistanceKm, searchPlaces } from './places';

/** India's bounding box includes open sea and other countries, and the app has no border data. */
const MAX_PLACE_DISTANCE_KM = 150;
const SAME_AREA_DISTANCE_KM = 1;

export type PinAssessment =
  | { status: 'outsideIndia' | 'zoomTooLow' }
  | { status: 'valid'; placeLabel: string; placeDistanceKm: number };

export function assessPin({ center, zoom }: Viewport): PinAssessment {
  const place = findNearestPlace(center);
  const placeDistanceKm = measureDistanceKm(center, place.location);
  if (!isInIndia(center) || placeDistanceKm > MAX_PLACE_DISTANCE_KM)
    return { status: 'outsideIndia' };
  if (zoom < MIN_PIN_ZOOM) return { status: 'zoomTooLow' };
  return { status: 'valid', placeLabel: place.label, placeDistanceKm };
}

/**
 * Returns the nearest place's name, unless the previous label still applies: the pin was only
 * adjusted, or the user typed an area that the list of places lacks.
 */
export function choosePinLabel(pin: Location, { areaLabel, location }: AreaValue): string {
  const isLabelApplicable = location
    ? measureDistanceKm(location, pin) < SAME_AREA_DISTANCE_KM
    : searchPlaces(areaLabel).length === 0;
  return isLabelApplicable && areaLabel.trim() ? areaLabel : findNearestPlace(pin).label;
}
