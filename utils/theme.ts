const DARK_COLORS = {
  background: '#000000',
  text: '#FFFFFF',
  secondary: '#A0A0A0',
  divider: '#2B2B2B',
  inactive: '#6E6E6E',
  error: '#FF6B5E',
  warning: '#FFC247',
  success: '#5FD68A',
  syntaxKey: '#8AB8FF',
};

export type ColorName = keyof typeof DARK_COLORS;

export type Theme = { scheme: 'dark' | 'light'; colors: Record<ColorName, string> };

export const DARK_THEME: Theme = { scheme: 'dark', colors: DARK_COLORS };

export const LIGHT_THEME: Theme = {
  scheme: 'light',
  colors: {
    background: '#FFFFFF',
    text: '#000000',
    secondary: '#5C5C5C',
    divider: '#E0E0E0',
    inactive: '#8E8E8E',
    error: '#C4271A',
    warning: '#8A5A00',
    success: '#11703A',
    syntaxKey: '#1B55B8',
  },
};

/** For what must not invert with the theme, such as a barcode or the camera overlay. */
export const FIXED_COLORS = { black: '#000000', white: '#FFFFFF' };

export const FONT_FAMILIES = { text: 'PublicSans_400Regular', code: 'JetBrainsMonoNoLigatures' };

/** `maxScale` caps system font scaling for sizes that are already large. */
export const TEXT_SIZES = {
  action: { fontSize: 40, lineHeight: 48, maxScale: 1.2 },
  headline: { fontSize: 30, lineHeight: 37, maxScale: 1.4 },
  row: { fontSize: 24, lineHeight: 30, maxScale: 1.6 },
  title: { fontSize: 20, lineHeight: 26, maxScale: 1.8 },
  body: { fontSize: 17, lineHeight: 24, maxScale: 2 },
  value: { fontSize: 15, lineHeight: 21, maxScale: 2 },
  label: { fontSize: 13, lineHeight: 19, maxScale: 2 },
};

export type TextSize = keyof typeof TEXT_SIZES;

export const SPACING = { tiny: 4, small: 8, medium: 16, large: 24, screenMargin: 28 };

export const ICON_SIZES = { small: 20, medium: 28, large: 36 };

export const MIN_TOUCH_SIZE = 48;
