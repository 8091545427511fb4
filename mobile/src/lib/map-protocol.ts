/** The JSON messages between the app and the map page in `mobile/map-page`. Both import this file. */
import type { Location } from '@/api/schema';
import type { ColorScheme } from '@/theme/colors';

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 15;
/** The lowest zoom for confirming a pin: a pixel is under 20 m, and nearby labels are in view. */
export const MIN_PIN_ZOOM = 13;
/** About 3 km across a phone's screen. */
export const NEIGHBORHOOD_ZOOM = 14;

export interface Viewport {
  center: Location;
  zoom: number;
}

export interface Circle {
  center: Location;
  radiusKm: number;
}

/** A circle stands for the closest viewport that contains it. */
export type Camera = Viewport | Circle;

export interface MapMarker {
  id: string;
  location: Location;
}

export interface Overlays {
  circle?: Circle;
  pin?: Location;
  /** A pin that stays at the centre while the map moves under it. */
  hasCenterPin?: boolean;
  userLocation?: Location;
  /** Overlapping markers are drawn as one with a count. A screen reader says `label: count`. */
  markers?: { label: string; items: MapMarker[] };
}

export type AppMessage =
  | { type: 'setCamera'; camera: Camera }
  | { type: 'setColorScheme'; colorScheme: ColorScheme }
  | { type: 'setOverlays'; overlays: Overlays }
  | { type: 'changeZoom'; delta: number }
  | { type: 'rangeResponse'; requestId: number; base64: string };

export type PageMessage =
  | { type: 'rangeRequest'; requestId: number; offset: number; length: number }
  /** Until it sends this, the page handles only `rangeResponse`. */
  | { type: 'ready' }
  /** Every visible tile is drawn. */
  | { type: 'rendered' }
  | { type: 'viewportChange'; viewport: Viewport }
  | { type: 'markerPress'; markerIds: string[] }
  | { type: 'error'; message: string };

export function serializeMessage(message: AppMessage | PageMessage): string {
  return JSON.stringify(message);
}

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const text = atob(base64);
  return new Uint8Array(text.length).map((_, index) => text.charCodeAt(index));
}
