import * as L from 'leaflet';
import type { Header, PMTiles } from 'pmtiles';
import { leafletLayer, type LeafletLayerOptions } from 'protomaps-leaflet';

import { MAX_ZOOM, MIN_PIN_ZOOM, MIN_ZOOM, type Camera, type Overlays } from '@/lib/map-protocol';
import { COLORS, type ColorScheme } from '@/theme/colors';
import { MAP_COLORS } from '@/theme/map-colors';

import { sendMessage } from './bridge';
import { createLabelRules } from './label-rules';
import { createOverlayLayers } from './overlays';
import { createPaintRules } from './paint-rules';

const TAP_ZOOM_DELTA = 2;

function setCssColors(colorScheme: ColorScheme): void {
  const { primary, foreground } = COLORS[colorScheme];
  const { land, landGrid } = MAP_COLORS[colorScheme];
  const variables = {
    '--land': land,
    '--land-grid': landGrid,
    '--primary': primary,
    '--on-fill': foreground.onFill,
    '--text': foreground.secondary,
    '--user-location': foreground.green,
  };
  for (const [name, value] of Object.entries(variables)) {
    document.documentElement.style.setProperty(name, value);
  }
}

export class MapController {
  private readonly map: L.Map;
  private tileLayer?: L.GridLayer;
  private overlayLayer?: L.LayerGroup;
  private overlays: Overlays = {};

  constructor(
    private readonly archive: PMTiles,
    private readonly header: Header,
  ) {
    this.map = L.map('map', {
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxBounds: L.latLngBounds([header.minLat, header.minLon], [header.maxLat, header.maxLon]),
      maxBoundsViscosity: 1,
      bounceAtZoomLimits: false,
      fadeAnimation: false,
      attributionControl: false,
      zoomControl: false,
    });
    const scale = L.control.scale({ imperial: false }).addTo(this.map);
    document.getElementById('footer')!.prepend(scale.getContainer()!);
    this.map.on('click', ({ latlng }) => this.handleTap(latlng));
    this.map.on('zoomend', () => this.drawOverlays());
    this.map.on('moveend', () => {
      const viewport = { center: this.map.getCenter(), zoom: this.map.getZoom() };
      sendMessage({ type: 'viewportChange', viewport });
    });
  }

  setCamera(camera: Camera): void {
    const zoom =
      'zoom' in camera
        ? camera.zoom
        : this.map.getBoundsZoom(L.latLng(camera.center).toBounds(2 * camera.radiusKm * 1000));
    this.map.setView(camera.center, zoom, { animate: false });
  }

  changeZoom(delta: number): void {
    this.map.setZoom(this.map.getZoom() + delta);
  }

  setColorScheme(colorScheme: ColorScheme): void {
    setCssColors(colorScheme);
    this.tileLayer?.remove();
    // The library's class extends L.GridLayer, but its type declaration does not say so.
    this.tileLayer = leafletLayer({
      // It declares an older version of PMTiles, and calls only the unchanged `getZxy`.
      url: this.archive as unknown as LeafletLayerOptions['url'],
      maxDataZoom: this.header.maxZoom,
      paintRules: createPaintRules(MAP_COLORS[colorScheme]),
      labelRules: createLabelRules(colorScheme),
      // On phones, Leaflet's default loads no tile until a drag ends.
      updateWhenIdle: false,
      updateWhenZooming: false,
    }) as unknown as L.GridLayer;
    this.tileLayer.on('load', () => sendMessage({ type: 'rendered' })).addTo(this.map);
  }

  setOverlays(overlays: Overlays): void {
    const { hasCenterPin = false } = overlays;
    document.getElementById('center-pin')!.hidden = !hasCenterPin;
    // Zooming must not move the centre pin, and the map must stop where the finger lifts.
    const zoomMode = hasCenterPin ? 'center' : true;
    L.setOptions(this.map, {
      touchZoom: zoomMode,
      doubleClickZoom: zoomMode,
      inertia: !hasCenterPin,
    });
    this.overlays = overlays;
    this.map.whenReady(() => this.drawOverlays());
  }

  /** At low zooms the bounds restrict panning, so a tap brings its place towards the centre pin. */
  private handleTap(location: L.LatLng): void {
    const zoom = this.map.getZoom();
    if (this.overlays.hasCenterPin && zoom < MIN_PIN_ZOOM)
      this.map.setView(location, zoom + TAP_ZOOM_DELTA);
  }

  private drawOverlays(): void {
    this.overlayLayer?.remove();
    this.overlayLayer = L.layerGroup(createOverlayLayers(this.map, this.overlays)).addTo(this.map);
  }
}
