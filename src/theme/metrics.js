export const WIDE_LAYOUT_MIN_WIDTH = 700;
export const COMPACT_LAYOUT_MAX_WIDTH = 359;
export const SHORT_LAYOUT_MAX_HEIGHT = 499;
export const SCREEN_MARGIN = 16;
export const TOUCH_TARGET_SIZE = 44;
export const ANIMATION_DURATION_MS = 200;
export const DISABLED_OPACITY = 0.35;
export const RADIUS = {control: 9, card: 12, sheet: 20};
export const ICON_PROPS = {size: 20, strokeWidth: 1.75};

export const TYPOGRAPHY = {
  title: {fontSize: 17, fontWeight: '600'},
  button: {fontSize: 16, fontWeight: '600'},
  row: {fontSize: 15},
  tab: {fontSize: 13, fontWeight: '500'},
  caption: {fontSize: 12},
  heading: {fontSize: 12, fontWeight: '600', letterSpacing: 0.3},
};

/** The largest Dynamic Type factor for text in bars, and for text that can wrap. */
export const MAX_FONT_SCALE = {bar: 1.3, content: 2};
