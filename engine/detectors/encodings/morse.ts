import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { describeDecodedText } from '@/engine/shared/decodedOutput';
import { createWarning } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';

/** ITU-R M.1677-1, with the customary codes for `!`, `&`, `;`, `_` and `$`. Each entry is a character and its code. */
const CODE_TABLE = `
  A.- B-... C-.-. D-.. E. F..-. G--. H.... I.. J.--- K-.- L.-.. M-- N-. O--- P.--. Q--.- R.-. S... T- U..-
  V...- W.-- X-..- Y-.-- Z--.. É..-.. 0----- 1.---- 2..--- 3...-- 4....- 5..... 6-.... 7--... 8---.. 9----.
  ..-.-.- ,--..-- :---... ?..--.. '.----. --....- /-..-. (-.--. )-.--.- ".-..-. =-...- +.-.-. @.--.-.
  !-.-.-- &.-... ;-.-.-. _..--.- $...-..-`;
const CHARACTERS_BY_CODE = new Map(
  CODE_TABLE.trim()
    .split(/\s+/)
    .map((entry) => [entry.slice(1), entry.charAt(0)]),
);

const FOREIGN_CHARACTER = /[^.·•∙⋅…_−–—\s/|-]/;
const WORD_SEPARATOR = /[/|\n]| {2}/;
const UNKNOWN_CHARACTER = '\ufffd';
/** Hours of Morse code. Hermes cannot hold a replacement for each character of a much longer text. */
const MAX_DECODED_LENGTH = 128 * 1024;
const MAX_UNKNOWN_RATIO = 0.2;
const MIN_SYMBOL_COUNT = 6;
const MIN_CERTAIN_LETTER_COUNT = 5;
const MIN_CERTAIN_DISTINCT_COUNT = 3;

function normalizeSymbols(text: string): string {
  // Smart punctuation turns two hyphens into an em dash and leaves single hyphens.
  const emDashReplacement = text.includes('-') ? '--' : '-';
  return text
    .replaceAll('…', '...')
    .replaceAll('—', emDashReplacement)
    .replace(/[·•∙⋅]/g, '.')
    .replace(/[_−–]/g, '-');
}

/** Splits `text` into words of codes. Without spaces, a slash separates letters and two separate words. */
function splitWords(text: string): string[][] {
  const spacedText = /\s/.test(text) ? text : text.replace(/[/|]/g, ' ');
  return spacedText
    .split(WORD_SEPARATOR)
    .map((word) => word.match(/[.-]+/g) ?? [])
    .filter((codes) => codes.length > 0);
}

function detectMorse(value: InputValue): Detection | null {
  if (typeof value !== 'string' || FOREIGN_CHARACTER.test(value)) return null;
  const text = normalizeSymbols(value.slice(0, MAX_DECODED_LENGTH));
  if (!text.includes('.') || !text.includes('-') || text.replace(/[^.-]+/g, '').length < MIN_SYMBOL_COUNT)
    return null;

  const words = splitWords(text).map((codes) =>
    codes.map((code) => CHARACTERS_BY_CODE.get(code) ?? UNKNOWN_CHARACTER).join(''),
  );
  const letters = words.join('');
  const distinctCount = new Set(letters).size;
  const unknownCount = letters.split(UNKNOWN_CHARACTER).length - 1;
  if (distinctCount < 2 || unknownCount > MAX_UNKNOWN_RATIO * letters.length) return null;

  const isCertain = letters.length >= MIN_CERTAIN_LETTER_COUNT && distinctCount >= MIN_CERTAIN_DISTINCT_COUNT;
  return {
    ...describeDecodedText(words.join(' ')),
    confidence: isCertain ? Confidence.certain : Confidence.likely,
    notices: compact([
      unknownCount > 0 &&
        createWarning(`${formatCount(unknownCount, 'unknown code')}, shown as ${UNKNOWN_CHARACTER}`),
      value.length > MAX_DECODED_LENGTH && createWarning('Only the first 128 KB were decoded'),
    ]),
  };
}

export const morseDetector: Detector<'morse'> = { kind: 'morse', label: 'Morse code', detect: detectMorse };
