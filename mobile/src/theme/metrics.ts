import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type Spacing = keyof typeof SPACING;

export const RADIUS = { small: 8, field: 12, card: 14, sheet: 24, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

// Indic scripts stack marks above and below the line, and a lower line height clips them.
const LINE_HEIGHT_RATIO = 1.5;

function createTextStyle(fontSize: number, fontWeight: TextStyle['fontWeight']): TextStyle {
  return { fontSize, fontWeight, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) };
}

export const TYPOGRAPHY = {
  amount: createTextStyle(36, '800'),
  headline: createTextStyle(24, '800'),
  pageTitle: createTextStyle(22, '700'),
  sectionTitle: createTextStyle(18, '700'),
  cardTitle: createTextStyle(17, '600'),
  button: createTextStyle(16, '600'),
  input: createTextStyle(16, '400'),
  bodyStrong: createTextStyle(15, '600'),
  body: createTextStyle(15, '400'),
  label: createTextStyle(14, '600'),
  caption: createTextStyle(13, '400'),
  pill: createTextStyle(12, '600'),
};
export type TextVariant = keyof typeof TYPOGRAPHY;
