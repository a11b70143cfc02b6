import type { Colord } from 'colord';
import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createWarning } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';

const HEX_PATTERN = /^#(?:[\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$/i;
const FUNCTION_PATTERN = /^(?:rgba?|hsla?|hwb|(?:ok)?l(?:ab|ch))\([^()]{5,80}\)$/i;
/** `#123` is more often an issue number than a color, whereas `#333` is a gray. */
const ISSUE_NUMBER_PATTERN = /^#(?!(\d)\1\1$)\d{3,4}$/;
const MAX_CHANNEL_VALUE = 255;

/** colord rounds alpha to two decimals, which would change the last byte of a hex input. */
function formatHex(text: string, color: Colord): string {
  if (!text.startsWith('#')) return color.toHex();
  return (text.length <= 5 ? text.replace(/\w/g, '$&$&') : text).toLowerCase();
}

function hasChannelOverflow(text: string): boolean {
  return /^rgb/i.test(text) && (text.match(/[\d.]+/g) ?? []).some((part) => Number(part) > MAX_CHANNEL_VALUE);
}

/** Lab and LCH also describe colors outside sRGB, which conversion clips to a channel's limit. */
function mayBeClipped(text: string, color: Colord): boolean {
  const { r, g, b } = color.toRgb();
  return (
    /^(?:ok)?l/i.test(text) && [r, g, b].some((channel) => channel === 0 || channel === MAX_CHANNEL_VALUE)
  );
}

function detectColor(value: InputValue): Detection | null {
  if (typeof value !== 'string' || !(HEX_PATTERN.test(value) || FUNCTION_PATTERN.test(value))) return null;
  const { calculateContrast, parseColor } = require('./colorParser') as typeof import('./colorParser');
  const color = parseColor(value);
  if (color === null) return null;

  const hex = formatHex(value, color);
  const opaqueColor = color.alpha(1);
  const exactName = opaqueColor.toName();
  const contrastWithBlack = calculateContrast(color, 'black');
  const contrastWithWhite = calculateContrast(color, 'white');
  return {
    confidence: ISSUE_NUMBER_PATTERN.test(value) ? Confidence.possible : Confidence.certain,
    headline: hex.toUpperCase(),
    details: compact([
      exactName,
      color.alpha() < 1 && `${Math.round(color.alpha() * 100)}% opaque`,
      mayBeClipped(value, color) && 'nearest in sRGB',
    ]),
    preview: { type: 'color', hex, contrastWithBlack, contrastWithWhite },
    fields: compact([
      createField('Hex', hex),
      createField('RGB', color.toRgbString()),
      createField('HSL', color.toHslString()),
      createField(exactName ? 'CSS name' : 'Closest name', opaqueColor.toName({ closest: true })),
      createField('OKLCH', color.toOklchString()),
      createField('Contrast with black', `${contrastWithBlack}:1`),
      createField('Contrast with white', `${contrastWithWhite}:1`),
    ]),
    notices: hasChannelOverflow(value) ? [createWarning('A channel above 255 was read as 255')] : [],
  };
}

export const colorDetector: Detector<'color'> = { kind: 'color', label: 'Colour', detect: detectColor };
