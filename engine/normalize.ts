import { endsInUnopenedParenthesis } from './shared/freeText/textCandidates';

/** Zero-width, soft hyphen and bidirectional control characters that come along with copied text. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const NON_BREAKING_SPACES = /[\u00a0\u2007\u202f]/g;
const CODE_FENCE = '```';
const VALUE_PREFIX = /^(?:bearer +(?=\S+$)|b(?=['"]))/i;
/** A full stop after a dot, dash or space is Morse code or an ellipsis, not the end of a sentence. */
const TRAILING_PUNCTUATION = /^(?:[^][,;]|[^. -]\.)$/;
const MAX_VARIANT_COUNT = 6;

const CLOSING_QUOTES: Record<string, string> = {
  '"': '"',
  "'": "'",
  '`': '`',
  '“': '”',
  '‘': '’',
  '„': '“',
  '«': '»',
};
const CLOSING_BRACKETS: Record<string, string> = { '(': ')', '[': ']', '{': '}', '<': '>' };

/** Removes what never changes the meaning of a value: outer white space, a BOM and CRLF line ends. */
export function trimText(text: string): string {
  return text.trim().replaceAll('\r\n', '\n');
}

function removeTrailingPunctuation(text: string): string {
  return TRAILING_PUNCTUATION.test(text.slice(-2)) ? text.slice(0, -1) : text;
}

/** Removes the end of a remark in parentheses whose start was not copied. */
function removeUnopenedParenthesis(text: string): string {
  return endsInUnopenedParenthesis(text) ? text.slice(0, -1) : text;
}

function removeEnclosingPair(text: string, closingCharacters: Record<string, string>): string {
  return text.length > 2 && closingCharacters[text.charAt(0)] === text.slice(-1) ? text.slice(1, -1) : text;
}

function removeCodeFence(text: string): string {
  if (!text.startsWith(CODE_FENCE) || !text.endsWith(CODE_FENCE)) return text;
  const contentStart = Math.max(text.indexOf('\n'), CODE_FENCE.length);
  return text.slice(contentStart, -CODE_FENCE.length).trim() || text;
}

/** Unwraps `"value"` and `"value",`, but not `"key": "value"`, whose outer quotes are not a pair. */
function removeQuotes(text: string): string {
  const closingQuote = CLOSING_QUOTES[text.charAt(0)];
  if (closingQuote === undefined) return text;
  const quotedText = removeTrailingPunctuation(text);
  if (text.indexOf(closingQuote, 1) !== quotedText.length - 1) return text;
  return quotedText.slice(1, -1).trim() || text;
}

/** Each step removes something that may be noise or may belong to the value. */
const CLEANING_STEPS: ((text: string) => string)[] = [
  (text) => text.replace(INVISIBLE_CHARACTERS, '').replace(NON_BREAKING_SPACES, ' '),
  removeTrailingPunctuation,
  removeUnopenedParenthesis,
  (text) => removeEnclosingPair(text, CLOSING_QUOTES),
  (text) => removeEnclosingPair(text, CLOSING_BRACKETS),
  (text) => text.replace(VALUE_PREFIX, ''),
  // A token with a JSON header, wrapped over several lines by a terminal or an email client.
  (text) => (text.startsWith('eyJ') && text.includes('\n') ? text.replace(/\s/g, '') : text),
];

function applyFirstCleaningStep(text: string): string {
  for (const clean of CLEANING_STEPS) {
    const cleanedText = clean(text);
    if (cleanedText !== text) return cleanedText.trim();
  }
  return '';
}

/**
 * Calls `visit` with `trimmedText` and then with progressively cleaner variants of it, until `visit` returns
 * true or nothing is left to remove.
 */
export function visitVariants(trimmedText: string, visit: (variant: string) => boolean): void {
  let variant = removeCodeFence(trimmedText);
  for (let index = 0; index < MAX_VARIANT_COUNT && variant !== ''; index += 1) {
    variant = removeQuotes(variant);
    if (visit(variant)) return;
    variant = applyFirstCleaningStep(variant);
  }
}
