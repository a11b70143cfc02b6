const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const SPACE = 0x20;
const DIGIT_ZERO = 0x30;
const DIGIT_NINE = 0x39;
const COMMA = 0x2c;
const ESCAPE_SEQUENCE = /\\(?:["\\/bfnrt]|u[\da-fA-F]{4})/y;
const NUMBER_OR_LITERAL = /-?(?:0|[1-9]\d*)(?:\.\d+)?(?:[eE][+-]?\d+)?|true|false|null/y;

/** Returns the offset of the first character at or after `start` that is not JSON white space. */
export function skipWhitespace(text: string, start: number): number {
  let offset = start;
  let code = text.charCodeAt(offset);
  while (code === SPACE || code === 0x0a || code === 0x09 || code === 0x0d) {
    offset += 1;
    code = text.charCodeAt(offset);
  }
  return offset;
}

/** Returns the offset of the closing quote of the string that opens at `start`, or of the first fault in it. */
export function findStringBoundary(text: string, start: number): number {
  for (let offset = start + 1; offset < text.length; offset += 1) {
    const code = text.charCodeAt(offset);
    if (code === QUOTE || code < SPACE) return offset;
    if (code === BACKSLASH) {
      ESCAPE_SEQUENCE.lastIndex = offset;
      if (!ESCAPE_SEQUENCE.test(text)) return offset;
      offset += 1;
    }
  }
  return text.length;
}

function skipDigits(text: string, start: number): number {
  let offset = start;
  for (
    let code = text.charCodeAt(offset);
    code >= DIGIT_ZERO && code <= DIGIT_NINE;
    code = text.charCodeAt(offset)
  )
    offset += 1;
  return offset;
}

/** Returns the offset after the number, `true`, `false` or `null` at `start`, or `start` if there is none. */
export function findScalarEnd(text: string, start: number): number {
  // Lists of small integers have the most values for their size, and a regular expression is slow to start.
  const integerEnd = text.charCodeAt(start) === DIGIT_ZERO ? start + 1 : skipDigits(text, start);
  if (text.charCodeAt(integerEnd) === COMMA) return integerEnd;
  NUMBER_OR_LITERAL.lastIndex = start;
  return NUMBER_OR_LITERAL.test(text) ? NUMBER_OR_LITERAL.lastIndex : start;
}

/** Removes the quotes of a valid string `token` and resolves its escapes. */
export function decodeStringToken(token: string): string {
  return token.includes('\\') ? (JSON.parse(token) as string) : token.slice(1, -1);
}
