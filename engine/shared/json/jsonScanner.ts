import { joinPath } from '@/engine/shared/members/memberPath';
import type { WorkBudget } from '@/engine/workBudget';
import type { JsonDocument, JsonLeaf, JsonMember, JsonType } from './jsonDocument';
import { createJsonError, type Expectation, type JsonError } from './jsonError';
import { decodeStringToken, findScalarEnd, findStringBoundary, skipWhitespace } from './jsonTokens';

/** An object or array that is still open. `key` and `valueStart` belong to its current entry. */
type Container = { closer: '}' | ']'; path: string; size: number; key: string | number; valueStart: number };

const MAX_LEAF_COUNT = 50_000;
const MAX_PATH_DEPTH = 100;
/** RFC 8259, section 9, allows a limit. Each open level takes time and memory. */
const MAX_DEPTH = 100_000;
const COST_PER_ENTRY = 2;

/** Deeper levels are printed on one line, which keeps the output linear in the input. */
const MAX_INDENT_DEPTH = 24;
const LINE_BREAKS = Array.from({ length: MAX_INDENT_DEPTH + 1 }, (_, depth) => `\n${'  '.repeat(depth)}`);

const TYPES_BY_FIRST_CHARACTER: Record<string, JsonType> = {
  '{': 'object',
  '[': 'array',
  '"': 'string',
  t: 'boolean',
  f: 'boolean',
  n: 'null',
};

function getType(text: string): JsonType {
  return TYPES_BY_FIRST_CHARACTER[text.charAt(0)] ?? 'number';
}

/** An iterative RFC 8259 scanner. Its `read` methods set `error` and stop at the first fault. */
class JsonScanner {
  private offset = 0;
  private entryStart = 0;
  private rootCount = 0;
  private rootSize = 0;
  private entryCount = 0;
  private output = '';
  private error: JsonError | null = null;
  private readonly stack: Container[] = [];
  private readonly leaves: JsonLeaf[] = [];
  private readonly members: JsonMember[] = [];

  constructor(
    private readonly text: string,
    private readonly isSequence: boolean,
  ) {}

  scan(workBudget?: WorkBudget): JsonDocument {
    do this.readRoot();
    while (this.isSequence && !this.error && /[[{]/.test(this.peek()));
    if (!this.error && this.peek() !== '') this.fail('end');
    workBudget?.charge(this.entryCount * COST_PER_ENTRY);

    const { rootSize, rootCount, members, leaves, error, output } = this;
    const type = output === '' ? null : getType(output);
    return { type, size: rootSize, rootCount, prettyText: output, members, leaves, error };
  }

  /** Skips white space and returns the next character, or an empty string at the end. */
  private peek(): string {
    const character = this.text[this.offset] ?? '';
    if (character > ' ') return character;
    this.offset = skipWhitespace(this.text, this.offset);
    return this.text.charAt(this.offset);
  }

  private fail(expectation: Expectation): null {
    const entryOffset = expectation === 'end' ? this.offset : this.entryStart;
    this.error = createJsonError(this.text, { offset: this.offset, entryOffset, expectation });
    return null;
  }

  private readRoot(): void {
    if (this.rootCount > 0) this.output += '\n';
    this.readValue('', this.isSequence ? this.rootCount : '');
    this.rootCount += 1;
    const { stack } = this;
    for (let container = stack[0]; container && !this.error; container = stack[stack.length - 1]) {
      if (stack.length === 1) this.finishRootEntry(container);
      const character = this.peek();
      if (character === container.closer) this.closeContainer(container);
      else this.readEntry(container, character);
    }
  }

  private finishRootEntry({ key, size, valueStart }: Container): void {
    this.rootSize = size;
    if (size === 0 || typeof key !== 'string' || this.isSequence) return;
    const text = this.text.slice(valueStart, this.offset).trimStart();
    const type = getType(text);
    this.members.push({ key, type, text, value: type === 'string' ? decodeStringToken(text) : text });
  }

  private closeContainer({ closer, size }: Container): void {
    const isIndented = size > 0 && this.stack.length <= MAX_INDENT_DEPTH;
    this.stack.pop();
    if (isIndented) this.output += LINE_BREAKS[this.stack.length];
    this.output += closer;
    this.offset += 1;
  }

  private readEntry(container: Container, firstCharacter: string): void {
    this.entryStart = this.offset;
    this.entryCount += 1;
    if (container.size > 0) {
      if (firstCharacter !== ',') {
        this.fail('separator');
        return;
      }
      this.offset += 1;
      this.output += ',';
    }
    if (this.stack.length <= MAX_INDENT_DEPTH) this.output += LINE_BREAKS[this.stack.length];
    const key = container.closer === '}' ? this.readKey() : container.size;
    if (key === null) return;
    container.key = key;
    container.size += 1;
    container.valueStart = this.offset;
    this.readValue(container.path, key);
  }

  private readKey(): string | null {
    const token = this.peek() === '"' ? this.readString() : this.fail('key');
    if (token === null) return null;
    if (this.peek() !== ':') return this.fail('colon');
    this.offset += 1;
    this.output += ': ';
    return decodeStringToken(token);
  }

  private readValue(parentPath: string, key: string | number): void {
    const character = this.peek();
    if (character === '{' || character === '[') {
      if (this.stack.length === MAX_DEPTH) {
        this.fail('scalar');
        return;
      }
      const closer = character === '{' ? '}' : ']';
      const path = this.stack.length < MAX_PATH_DEPTH ? joinPath(parentPath, key) : parentPath;
      this.stack.push({ closer, path, size: 0, key: 0, valueStart: 0 });
      this.readToken(this.offset + 1);
      return;
    }
    const token = character === '"' ? this.readString() : this.readScalar();
    if (token === null || this.leaves.length === MAX_LEAF_COUNT) return;
    if (character === '"') {
      const value = decodeStringToken(token);
      const rawValue = value.length === token.length - 2 ? value : token.slice(1, -1);
      this.leaves.push({ path: joinPath(parentPath, key), value, rawValue, isNumber: false });
    } else if (getType(token) === 'number') {
      this.leaves.push({ path: joinPath(parentPath, key), value: token, rawValue: token, isNumber: true });
    }
  }

  private readString(): string | null {
    const boundary = findStringBoundary(this.text, this.offset);
    if (this.text[boundary] === '"') return this.readToken(boundary + 1);
    this.offset = boundary;
    return this.fail('stringContent');
  }

  private readScalar(): string | null {
    const end = findScalarEnd(this.text, this.offset);
    return end > this.offset ? this.readToken(end) : this.fail('value');
  }

  private readToken(end: number): string {
    const token = this.text.slice(this.offset, end);
    this.output += token;
    this.offset = end;
    return token;
  }
}

/** Validates and formats `text` as one JSON value. Unlike `JSON.parse`, it locates faults and rounds nothing. */
export function scanJson(text: string, workBudget?: WorkBudget): JsonDocument {
  return new JsonScanner(text, false).scan(workBudget);
}

/** Like `scanJson`, for objects or arrays that follow one another. Paths start with the index of the root. */
export function scanJsonLines(text: string, workBudget?: WorkBudget): JsonDocument {
  return new JsonScanner(text, true).scan(workBudget);
}
