import type { ForegroundColor } from '@/theme';

export const BUBBLE_RADIUS = 18;
/** The width of a photo, a voice note or a card. It fits a bubble on a 320 dp screen. */
export const ATTACHMENT_WIDTH = 222;

export interface BubbleColors {
  text: ForegroundColor;
  detail: ForegroundColor;
}

export const OWN_COLORS: BubbleColors = { text: 'onFill', detail: 'onFill' };
export const OTHER_COLORS: BubbleColors = { text: 'default', detail: 'muted' };
