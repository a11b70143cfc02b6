import { isSecretName } from '@/engine/shared/members/members';
import type { NamedValue } from '@/engine/shared/members/namedValues';

const BLANK_OR_COMMENT = /\s+|(?:#|;|\/\/)[^\n]*/y;
const SECTION = /\[([\w .:"/-]{1,100})\][ \t]*(?=\n)/y;
const VARIABLE_NAME = /(?:export +|set +|\$env:|ENV +)?([A-Za-z_][\w.-]{0,200})[ \t]*=(?!=)[ \t]*/y;
const LINE_REST = /[^\n]*/y;
const AFTER_QUOTED_VALUE = /[ \t;]*(?:#[^\n]*)?(?:\n|$)/y;
const LOGFMT_NAME = /([A-Za-z_@][\w./-]{0,200})=(?!=)/y;
const LOGFMT_FLAG = /[a-z][\w.-]{0,200}(?!\S)/y;
const LOGFMT_VALUE = /\S*/y;
const WHITESPACE = /\s+/y;
/** With more keys that have no value, the text is a sentence or a command. */
const MIN_PAIRS_PER_FLAG = 3;
const ESCAPED_CHARACTERS: Record<string, string> = { n: '\n', r: '\r', t: '\t' };

type Cursor = { text: string; offset: number };
type Value = Required<Pick<NamedValue, 'value' | 'rawValue'>>;

/** Matches the sticky `pattern` at the cursor, and moves the cursor past a match. */
function consumePattern(cursor: Cursor, pattern: RegExp): RegExpExecArray | null {
  pattern.lastIndex = cursor.offset;
  const match = pattern.exec(cursor.text);
  if (match) cursor.offset = pattern.lastIndex;
  return match;
}

/** Reads a value in single quotes, which is literal, or in double quotes, which has backslash escapes. */
function consumeQuotedValue(cursor: Cursor): Value | null {
  const { text, offset } = cursor;
  const quote = text[offset];
  if (quote !== '"' && quote !== "'") return null;
  const boundary = quote === '"' ? /\\.|"/g : /'/g;
  boundary.lastIndex = offset + 1;
  let match = boundary.exec(text);
  while (match && match[0] !== quote) match = boundary.exec(text);
  if (!match) return null;

  cursor.offset = match.index + 1;
  const rawValue = text.slice(offset + 1, match.index);
  if (quote === "'") return { value: rawValue, rawValue };
  const value = rawValue.replace(
    /\\([nrt"\\$])/g,
    (_, letter: string) => ESCAPED_CHARACTERS[letter] ?? letter,
  );
  return { value, rawValue };
}

function consumeLineValue(cursor: Cursor): Value | null {
  const quotedValue = consumeQuotedValue(cursor);
  if (quotedValue) return consumePattern(cursor, AFTER_QUOTED_VALUE) && quotedValue;
  const [line = ''] = consumePattern(cursor, LINE_REST) ?? [];
  const [rawValue = ''] = line.split(/\s#\s/, 1);
  return { value: rawValue.trimEnd(), rawValue: rawValue.trimEnd() };
}

/** Parses a `.env`, INI or properties file. Returns null if any line is something else. */
export function parseVariables(text: string): NamedValue[] | null {
  const cursor = { text, offset: 0 };
  const variables: NamedValue[] = [];
  let sectionPrefix = '';
  while (cursor.offset < text.length) {
    const name = consumePattern(cursor, VARIABLE_NAME)?.[1];
    if (name !== undefined) {
      const value = consumeLineValue(cursor);
      if (!value) return null;
      variables.push({ name: sectionPrefix + name, value: value.value, rawValue: value.rawValue });
    } else if (!consumePattern(cursor, BLANK_OR_COMMENT)) {
      const section = consumePattern(cursor, SECTION)?.[1];
      if (section === undefined) return null;
      sectionPrefix = `${section}.`;
    }
  }
  return variables;
}

function consumeLogfmtPair(cursor: Cursor): NamedValue | null {
  const name = consumePattern(cursor, LOGFMT_NAME)?.[1];
  if (name === undefined) return null;
  const quotedValue = consumeQuotedValue(cursor);
  if (quotedValue) return { name, value: quotedValue.value, rawValue: quotedValue.rawValue };
  const [value = ''] = consumePattern(cursor, LOGFMT_VALUE) ?? [];
  // A final comma or semicolon separates the pairs of another format, such as a cookie.
  return value.endsWith(',') || value.endsWith(';') ? null : { name, value };
}

/** A word after a secret may be the rest of it, and a name is never masked. */
function consumeLogfmtFlag(cursor: Cursor, previousEntry: NamedValue | undefined): NamedValue | null {
  if (!previousEntry || isSecretName(previousEntry.name)) return null;
  const name = consumePattern(cursor, LOGFMT_FLAG)?.[0];
  return name === undefined ? null : { name, value: '' };
}

/**
 * Parses lines of `name=value` pairs and bare keys with spaces between them. Returns null if there is other
 * text, or if each line has one pair, as a file of variables does.
 */
export function parseLogfmt(text: string): NamedValue[] | null {
  const cursor = { text, offset: 0 };
  const entries: NamedValue[] = [];
  let flagCount = 0;
  do {
    const pair = consumeLogfmtPair(cursor);
    const entry = pair ?? consumeLogfmtFlag(cursor, entries.at(-1));
    if (!entry) return null;
    if (!pair) flagCount += 1;
    entries.push(entry);
  } while (consumePattern(cursor, WHITESPACE));

  const pairCount = entries.length - flagCount;
  const hasEnoughPairs = pairCount > text.split('\n').length && pairCount >= flagCount * MIN_PAIRS_PER_FLAG;
  return cursor.offset === text.length && hasEnoughPairs ? entries : null;
}
