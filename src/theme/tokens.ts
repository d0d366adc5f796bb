export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const RADIUS = { input: 14, tile: 16, button: 20, card: 24, sheet: 28, pill: 999 };

export const SIZE = { touchTarget: 44, input: 52, button: 54 };

export const SHADOW = {
  card: '0 4px 14px rgba(155, 140, 245, 0.08)',
  button: '0 8px 18px rgba(155, 140, 245, 0.32)',
};

export const TRANSITION_MS = 220;

/** Font scale cap for text inside a fixed shape or bar, such as a chart, a grid or the tab bar. */
export const FIXED_SHAPE_FONT_SCALE = 1.2;
