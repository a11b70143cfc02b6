/**
 * Control, bidirectional, zero-width and tag characters. Tab, line feed and the joiners that emoji and
 * several scripts need are left out.
 */
const INVISIBLE_CHARACTER =
  /[\0-\x08\v-\x1f\x7f-\x9f\u00ad\u061c\u180e\u200b\u200e\u200f\u2028-\u202e\u2060-\u2069\ufeff]|\udb40[\udc00-\udc7f]/g;

function formatEscape(character: string): string {
  const hexDigits = (character.codePointAt(0) ?? 0).toString(16).toUpperCase();
  return hexDigits.length > 4 ? `\\u{${hexDigits}}` : `\\u${hexDigits.padStart(4, '0')}`;
}

/** Makes inspected text safe to display: a character that could hide or reorder text becomes `\u202E`. */
export function escapeInvisibleCharacters(text: string): string {
  return text.replaceAll('\r\n', '\n').replace(INVISIBLE_CHARACTER, formatEscape);
}
