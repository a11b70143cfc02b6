/** What the grammar allows at the offset of a fault. */
export type Expectation = 'value' | 'scalar' | 'key' | 'colon' | 'separator' | 'stringContent' | 'end';

/** `entryOffset` is the start of the member or item that the fault at `offset` interrupted. */
type Fault = { offset: number; entryOffset: number; expectation: Expectation };

/** `line` and `column` start at 1. `cause` is text for the user and quotes nothing from the input. */
export type JsonError = Fault & { line: number; column: number; cause: string };

const DEFAULT_CAUSES: Record<Expectation, string> = {
  value: 'Expected a value',
  scalar: 'Nested too deeply',
  key: 'Expected a key in double quotes',
  colon: 'Missing colon after the key',
  separator: 'Missing comma',
  stringContent: 'Unescaped control character in a string',
  end: 'Extra text after the end',
};

/** Each pattern is tested at the fault. A rule without an expectation applies everywhere outside a string. */
const CAUSE_RULES: [pattern: RegExp, cause: string, expectation?: Expectation][] = [
  [/^\\/, 'Invalid escape in a string', 'stringContent'],
  [/^[\n\r]/, 'Line break in a string, or a missing closing quote', 'stringContent'],
  [/^[“”„‘’]/, 'Smart quotes instead of straight double quotes'],
  [/^'/, 'Single quotes instead of double quotes'],
  [/^(?:\/[/*]|#)/, 'Comments are not allowed'],
  [/^(?:\.\.\.|…)/, 'Cut short with an ellipsis'],
  [/^[\u00a0\u200b-\u200f\u2060\ufeff]/, 'Invisible character or non-breaking space'],
  [/^(?:True|False|None)\b/, 'Python’s True, False and None must be true, false and null', 'value'],
  [/^(?:undefined|NaN|-?Infinity)\b/, 'JSON has no undefined, NaN or Infinity', 'value'],
  [/^[a-z]/i, 'Text without double quotes', 'value'],
  [/^[+.-]/, 'Invalid number', 'value'],
  [/^[\]}]/, 'Mismatched bracket', 'separator'],
  [/^[\]}]/, 'Extra closing bracket', 'end'],
];

function findCause(text: string, { offset, expectation }: Fault): string {
  if (offset >= text.length) {
    return `Cut short: a closing ${expectation === 'stringContent' ? 'quote' : 'bracket'} is missing`;
  }
  const before = text.slice(0, offset);
  const after = text.slice(offset, offset + 16);
  if (/^[\]}]/.test(after) && before.trimEnd().endsWith(',')) return 'Trailing comma';
  if (expectation === 'separator' && /^\d[\d.a-z]/i.test(before.slice(-1) + after)) return 'Invalid number';
  const rule = CAUSE_RULES.find(
    ([pattern, , ruleExpectation = expectation]) => ruleExpectation === expectation && pattern.test(after),
  );
  return rule?.[1] ?? DEFAULT_CAUSES[expectation];
}

/** Locates and explains `fault` in `text`. */
export function createJsonError(text: string, fault: Fault): JsonError {
  const lines = text.slice(0, fault.offset).split('\n');
  const column = (lines.at(-1)?.length ?? 0) + 1;
  return { ...fault, line: lines.length, column, cause: findCause(text, fault) };
}
