import { type Colord, colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import hwbPlugin from 'colord/plugins/hwb';
import labPlugin from 'colord/plugins/lab';
import lchPlugin from 'colord/plugins/lch';
import namesPlugin from 'colord/plugins/names';
import oklabPlugin from 'colord/plugins/oklab';
import oklchPlugin from 'colord/plugins/oklch';

extend([a11yPlugin, hwbPlugin, labPlugin, lchPlugin, namesPlugin, oklabPlugin, oklchPlugin]);

const GRAY_LEVELS = { black: 0, white: 255 };

/** The WCAG contrast ratio between `background` and `color` composited over it. */
export function calculateContrast(color: Colord, background: keyof typeof GRAY_LEVELS): number {
  const { r, g, b, a: alpha } = color.toRgb();
  const backgroundShare = GRAY_LEVELS[background] * (1 - alpha);
  const compositeColor = colord({
    r: r * alpha + backgroundShare,
    g: g * alpha + backgroundShare,
    b: b * alpha + backgroundShare,
  });
  return compositeColor.contrast(background);
}

/** Parses a CSS color. Null if `text` is not one. */
export function parseColor(text: string): Colord | null {
  const color = colord(text);
  return color.isValid() ? color : null;
}
