import {
  CenteredTextSymbolizer,
  CircleSymbolizer,
  GroupSymbolizer,
  LineLabelSymbolizer,
  OffsetTextSymbolizer,
  Padding,
  TextPlacements,
  type LabelRule,
  type LabelSymbolizer,
} from 'protomaps-leaflet';

import { COLORS, type ColorScheme, type ForegroundColor } from '@/theme/colors';
import { MAP_COLORS } from '@/theme/map-colors';

interface LabelStyle {
  kind: string;
  font: string;
  color: ForegroundColor;
  /** A region's name is centred on its point. Any other name has a dot there. */
  isRegion?: boolean;
}

const FONT_FAMILY = 'system-ui, sans-serif';
const HALO_WIDTH_PX = 1.5;
const LABEL_PADDING_PX = 4;
const ROAD_NAME_MIN_ZOOM = 15;

/** In collision priority. */
const LABEL_STYLES: LabelStyle[] = [
  { kind: 'city', font: '700 14px', color: 'default' },
  { kind: 'state', font: 'italic 400 12px', color: 'muted', isRegion: true },
  { kind: 'town', font: '600 13px', color: 'default' },
  { kind: 'district', font: 'italic 400 12px', color: 'muted', isRegion: true },
  { kind: 'suburb', font: '500 13px', color: 'secondary' },
  { kind: 'village', font: '500 13px', color: 'secondary' },
  { kind: 'station', font: '400 12px', color: 'purple' },
  { kind: 'locality', font: '400 12px', color: 'muted' },
  { kind: 'post_office', font: '400 12px', color: 'muted' },
];

function createPlaceSymbolizer(style: LabelStyle, colorScheme: ColorScheme): LabelSymbolizer {
  const fill = COLORS[colorScheme].foreground[style.color];
  const textOptions = {
    font: `${style.font} ${FONT_FAMILY}`,
    fill,
    stroke: MAP_COLORS[colorScheme].land,
    width: HALO_WIDTH_PX,
    lineHeight: 1.3,
  };
  if (style.isRegion) return new CenteredTextSymbolizer(textOptions);
  // The name is below the dot, where a pin on the same point does not cover it.
  return new GroupSymbolizer([
    new CircleSymbolizer({ radius: 2.5, fill }),
    new OffsetTextSymbolizer({ ...textOptions, offsetY: 7, placements: [TextPlacements.S] }),
  ]);
}

function createRoadNameSymbolizer(colorScheme: ColorScheme): LabelSymbolizer {
  const symbolizer = new LineLabelSymbolizer({
    font: `400 11px ${FONT_FAMILY}`,
    fill: COLORS[colorScheme].foreground.muted,
    stroke: MAP_COLORS[colorScheme].land,
    width: HALO_WIDTH_PX,
  });
  // The library gives NaN bounds to a label on a segment that ends at its start point. They corrupt
  // its spatial index, which then returns no labels at all.
  return {
    place: (layout, geometry, feature) =>
      symbolizer
        .place(layout, geometry, feature)
        ?.filter(({ bboxes }) => bboxes.every(({ minX }) => Number.isFinite(minX))),
  };
}

function createPlaceRule(kind: string, symbolizer: LabelSymbolizer): LabelRule {
  return {
    dataLayer: 'label',
    filter: (zoom, { props }) => props.kind === kind && zoom >= Number(props.min_zoom),
    symbolizer,
  };
}

export function createLabelRules(colorScheme: ColorScheme): LabelRule[] {
  const { boundary } = MAP_COLORS[colorScheme];
  return [
    ...LABEL_STYLES.map((style) =>
      createPlaceRule(
        style.kind,
        new Padding(LABEL_PADDING_PX, createPlaceSymbolizer(style, colorScheme)),
      ),
    ),
    createPlaceRule('island', new CircleSymbolizer({ radius: 1.5, fill: boundary })),
    {
      dataLayer: 'road',
      minzoom: ROAD_NAME_MIN_ZOOM,
      filter: (_zoom, { props }) => Boolean(props.name),
      symbolizer: createRoadNameSymbolizer(colorScheme),
    },
  ];
}
