import * as L from 'leaflet';

import type { Location } from '@/api/schema';
import type { MapMarker, Overlays } from '@/lib/map-protocol';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

import { sendMessage } from './bridge';

interface MarkerGroup {
  location: Location;
  point: L.Point;
  markerIds: string[];
}

/** Adds each marker to the first group that it would overlap at the current zoom. */
function groupMarkers(map: L.Map, markers: MapMarker[]): MarkerGroup[] {
  const groups: MarkerGroup[] = [];
  for (const { id, location } of markers) {
    const point = map.project(location);
    const group = groups.find((other) => other.point.distanceTo(point) < MIN_TARGET_SIZE);
    if (group) group.markerIds.push(id);
    else groups.push({ location, point, markerIds: [id] });
  }
  return groups;
}

function createGroupLayer({ location, markerIds }: MarkerGroup, label: string): L.Layer {
  const button = document.createElement('button');
  button.textContent = String(markerIds.length);
  button.setAttribute('aria-label', `${label}: ${markerIds.length}`);
  const icon = L.divIcon({
    html: button,
    className: 'marker-group',
    iconSize: [MIN_TARGET_SIZE, MIN_TARGET_SIZE],
  });
  return L.marker(location, { icon, keyboard: false }).on('click', () =>
    sendMessage({ type: 'markerPress', markerIds }),
  );
}

/** The style sheet draws the symbol on this zero-sized element. It lies beneath marker groups. */
function createSymbolLayer(location: Location, className: string): L.Layer {
  const icon = L.divIcon({ className, iconSize: [0, 0] });
  return L.marker(location, { icon, interactive: false, keyboard: false, pane: 'shadowPane' });
}

export function createOverlayLayers(map: L.Map, overlays: Overlays): L.Layer[] {
  const { circle, pin, userLocation, markers } = overlays;
  const layers: L.Layer[] = [];
  if (circle) {
    const radius = circle.radiusKm * 1000;
    layers.push(L.circle(circle.center, { radius, className: 'circle', interactive: false }));
  }
  if (userLocation) layers.push(createSymbolLayer(userLocation, 'user-location'));
  if (pin) layers.push(createSymbolLayer(pin, 'pin'));
  if (markers) {
    const groups = groupMarkers(map, markers.items);
    layers.push(...groups.map((group) => createGroupLayer(group, markers.label)));
  }
  return layers;
}
