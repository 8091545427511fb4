import {
  exp,
  LineSymbolizer,
  PolygonSymbolizer,
  type Filter,
  type PaintRule,
} from 'protomaps-leaflet';

import { MAX_ZOOM, MIN_ZOOM } from '@/lib/map-protocol';
import type { MapColors } from '@/theme/map-colors';

interface LineStyle {
  layer: string;
  kind: string;
  color: keyof MapColors;
  /** In pixels, at MIN_ZOOM and at MAX_ZOOM. */
  widths: [number, number];
  dash?: number[];
}

const WIDTH_GROWTH_BASE = 1.4;

/** In drawing order. */
const LINE_STYLES: LineStyle[] = [
  { layer: 'overview', kind: 'river', color: 'water', widths: [0.8, 8] },
  { layer: 'overview', kind: 'rail', color: 'rail', widths: [0.4, 4], dash: [4, 3] },
  { layer: 'overview', kind: 'road', color: 'highway', widths: [0.6, 9] },
  { layer: 'road', kind: 'street', color: 'street', widths: [0, 2] },
  { layer: 'road', kind: 'tertiary', color: 'road', widths: [0, 2.5] },
  { layer: 'road', kind: 'secondary', color: 'road', widths: [0.2, 3.5] },
  { layer: 'road', kind: 'primary', color: 'road', widths: [0.3, 5] },
  { layer: 'road', kind: 'highway', color: 'highway', widths: [0.6, 6] },
  { layer: 'road', kind: 'rail', color: 'rail', widths: [0.5, 2], dash: [4, 3] },
  { layer: 'road', kind: 'metro', color: 'metro', widths: [0.5, 2.5] },
  { layer: 'boundary', kind: 'state', color: 'boundary', widths: [0.5, 2], dash: [3, 3] },
  { layer: 'boundary', kind: 'national', color: 'boundary', widths: [1, 3] },
];

function createKindFilter(kind: string): Filter {
  return (_zoom, { props }) => props.kind === kind;
}

export function createPaintRules(colors: MapColors): PaintRule[] {
  const lineRules = LINE_STYLES.map(({ layer, kind, color, widths, dash }) => ({
    dataLayer: layer,
    filter: createKindFilter(kind),
    symbolizer: new LineSymbolizer({
      color: colors[color],
      dash,
      lineJoin: 'round',
      width: exp(WIDTH_GROWTH_BASE, [
        [MIN_ZOOM, widths[0]],
        [MAX_ZOOM, widths[1]],
      ]),
    }),
  }));
  return [
    { dataLayer: 'foreign_land', symbolizer: new PolygonSymbolizer({ fill: colors.foreignLand }) },
    {
      dataLayer: 'overview',
      filter: createKindFilter('urban'),
      symbolizer: new PolygonSymbolizer({ fill: colors.urban }),
    },
    { dataLayer: 'water', symbolizer: new PolygonSymbolizer({ fill: colors.water }) },
    ...lineRules,
  ];
}
