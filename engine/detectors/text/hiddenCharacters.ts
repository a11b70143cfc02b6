/** Consecutive hidden characters. `index` is in UTF-16 code units. */
export type HiddenRun = { text: string; index: number };

const CHARACTER_NAMES: Record<number, string> = {
  0x00ad: 'soft hyphen',
  0x034f: 'combining grapheme joiner',
  0x061c: 'Arabic letter mark',
  0x115f: 'Hangul choseong filler',
  0x1160: 'Hangul jungseong filler',
  0x180e: 'Mongolian vowel separator',
  0x200b: 'zero width space',
  0x200c: 'zero width non-joiner',
  0x200d: 'zero width joiner',
  0x200e: 'left-to-right mark',
  0x200f: 'right-to-left mark',
  0x202a: 'left-to-right embedding',
  0x202b: 'right-to-left embedding',
  0x202c: 'pop directional formatting',
  0x202d: 'left-to-right override',
  0x202e: 'right-to-left override',
  0x2060: 'word joiner',
  0x2061: 'function application',
  0x2062: 'invisible times',
  0x2063: 'invisible separator',
  0x2064: 'invisible plus',
  0x2066: 'left-to-right isolate',
  0x2067: 'right-to-left isolate',
  0x2068: 'first strong isolate',
  0x2069: 'pop directional isolate',
  0x3164: 'Hangul filler',
  0xfeff: 'zero width no-break space',
  0xffa0: 'halfwidth Hangul filler',
};

const LABELS_BY_CODE_POINT = new Map(
  Object.entries(CHARACTER_NAMES).map(([key, name]) => [
    Number(key),
    `U+${Number(key).toString(16).toUpperCase().padStart(4, '0')} ${name}`,
  ]),
);

const FIRST_TAG = 0xe0000;
const FIRST_VARIATION_SELECTOR = 0xfe00;
const FIRST_SUPPLEMENTARY_SELECTOR = 0xe0100;
const BASIC_SELECTOR_COUNT = 16;

/** U+DB40 is the high surrogate of all tags and supplementary variation selectors. */
const FIRST_CODE_UNITS = String.raw`\u00ad\u034f\u061c\u115f\u1160\u180e\u200b-\u200f\u202a-\u202e\u2060-\u2064\u2066-\u2069\u3164\ufe00-\ufe0f\ufeff\uffa0\udb40`;
const HIDDEN_RUN = new RegExp(String.raw`[${FIRST_CODE_UNITS}][\udc00-\uddef${FIRST_CODE_UNITS}]*`, 'g');
const ONE_VARIATION_SELECTOR = /^(?:[\ufe00-\ufe0f]|\udb40[\udd00-\uddef])$/;
/** The subdivision code and cancel tag that follow a black flag, as in the flag of Scotland (UTS 51). */
const FLAG_TAGS = /^(?:\udb40[\udc30-\udc39\udc61-\udc7a]){3,7}\udb40\udc7f$/;
const BLACK_FLAG = '\u{1f3f4}';
const EMOJI_END = /[\u2190-\u2bff\udc00-\udfff]/;
const EMOJI_START = /[\u2190-\u2bff\ud83c-\ud83e]/;
/** Arabic, Syriac, Indic, Myanmar, Khmer and Mongolian letters, whose shapes joiners control. */
const JOINING_LETTER = /[\u0600-\u0dff\u1000-\u109f\u1780-\u18af]/;
/** Thai, Lao, Myanmar and Khmer have no spaces, and mark word ends with U+200B. */
const UNSPACED_LETTER = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff]/;
const RIGHT_TO_LEFT_LETTER = /[\u05d0-\u05ea\u0620-\u07ff]/;
const DIRECTION_MARKS = /^[\u061c\u200e\u200f]{1,2}$/;

function isLegitimate({ text: run, index }: HiddenRun, text: string, hasRightToLeftText: boolean): boolean {
  const previous = text.charAt(index - 1);
  const next = text.charAt(index + run.length);
  if (run === '\u200b') return UNSPACED_LETTER.test(previous);
  if ((run === '\u200c' || run === '\u200d' || run === '\u180e') && JOINING_LETTER.test(previous))
    return true;
  if (run === '\u200d' || run === '\ufe0f\u200d') return EMOJI_END.test(previous) && EMOJI_START.test(next);
  // No Latin letter has a variation sequence.
  if (ONE_VARIATION_SELECTOR.test(run)) return !/[a-z]/i.test(previous);
  if (DIRECTION_MARKS.test(run)) return hasRightToLeftText;
  return FLAG_TAGS.test(run) && text.endsWith(BLACK_FLAG, index);
}

/** Finds the invisible characters in `text`, except those that its emoji or its script need. */
export function findHiddenRuns(text: string): HiddenRun[] {
  const runs: HiddenRun[] = [];
  let hasRightToLeftText: boolean | undefined;
  // `matchAll` would compile a copy of the pattern for every value.
  HIDDEN_RUN.lastIndex = 0;
  for (let match = HIDDEN_RUN.exec(text); match; match = HIDDEN_RUN.exec(text)) {
    hasRightToLeftText ??= RIGHT_TO_LEFT_LETTER.test(text);
    const run = { text: match[0], index: match.index };
    if (!isLegitimate(run, text, hasRightToLeftText)) runs.push(run);
  }
  return runs;
}

function isTag(codePoint: number): boolean {
  return codePoint >= FIRST_TAG && codePoint < FIRST_SUPPLEMENTARY_SELECTOR;
}

/** "U+200B zero width space". Tags and variation selectors are named as a group. */
export function describeCodePoint(codePoint: number): string {
  return (
    LABELS_BY_CODE_POINT.get(codePoint) ??
    (isTag(codePoint) ? 'U+E0000–E007F tag characters' : 'Variation selectors')
  );
}

/** A tag mirrors an ASCII character, and the 256 variation selectors can each stand for a byte. */
export function getCarriedByte(codePoint: number): number | null {
  if (isTag(codePoint))
    return codePoint >= FIRST_TAG + 0x09 && codePoint < FIRST_TAG + 0x7f ? codePoint - FIRST_TAG : null;
  if (codePoint >= FIRST_SUPPLEMENTARY_SELECTOR)
    return codePoint - FIRST_SUPPLEMENTARY_SELECTOR + BASIC_SELECTOR_COUNT;
  const selectorIndex = codePoint - FIRST_VARIATION_SELECTOR;
  return selectorIndex >= 0 && selectorIndex < BASIC_SELECTOR_COUNT ? selectorIndex : null;
}
