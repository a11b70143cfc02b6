import { truncateText } from './format';

const MAX_LABEL_LENGTH = 80;

/**
 * Control, bidirectional, zero-width and tag characters. Tab, line feed and the joiners that emoji and
 * several scripts need are left out.
 */
const INVISIBLE_CHARACTER =
  /[\0-\x08\v-\x1f\x7f-\x9f\u00ad\u061c\u180e\u200b\u200e\u200f\u2028-\u202e\u2060-\u2069\ufeff]|\udb40[\udc00-\udc7f]/g;

/** Words in Hebrew, Arabic and the other right-to-left scripts, with the spaces between them. */
const RIGHT_TO_LEFT_RUN =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc][\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc ]*/g;
const LEFT_TO_RIGHT_MARK = '\u200e';

function formatEscape(character: string): string {
  const hexDigits = (character.codePointAt(0) ?? 0).toString(16).toUpperCase();
  return hexDigits.length > 4 ? `\\u{${hexDigits}}` : `\\u${hexDigits.padStart(4, '0')}`;
}

/**
 * Makes inspected text safe to display. A character that could hide or reorder text becomes an escape such as
 * `\u202E`, and right-to-left words are enclosed in marks so that the punctuation around them stays in order.
 */
export function sanitizeDisplayText(text: string): string {
  return text
    .replaceAll('\r\n', '\n')
    .replace(INVISIBLE_CHARACTER, formatEscape)
    .replace(RIGHT_TO_LEFT_RUN, `${LEFT_TO_RIGHT_MARK}$&${LEFT_TO_RIGHT_MARK}`);
}

/** A field's label can come from the input, as a JSON key does, so it may be of any length. */
export function formatFieldLabel(label: string): string {
  return sanitizeDisplayText(truncateText(label, MAX_LABEL_LENGTH));
}
