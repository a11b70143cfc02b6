import type { Detection, NestedValue } from '@/engine/detector';
import { scanJson } from '@/engine/shared/json/jsonScanner';
import { createMember, selectMembers } from '@/engine/shared/members/members';
import { createWarning } from '@/engine/shared/notices';
import type { WorkBudget } from '@/engine/workBudget';
import { type Candidate, splitWord, trimUrl } from './textCandidates';
import { findNextToken, type TextToken } from './textPatterns';
import { findUnlabeledPasswords, readLabeledSecret } from './textSecrets';

type TextMembers = Required<Pick<Detection, 'nestedValues' | 'notices'>>;

const PARTIAL_SEARCH_NOTICE = createWarning(
  'Only the start was searched for values. Inspect a smaller part to see the rest.',
);
const COST_PER_TOKEN = 3;
const MAX_JSON_COUNT = 40;
const MAX_JSON_LENGTH = 32 * 1024;
const STATUS_AND_SIZE = /" \d{3} [\d-]{1,12} "$/;
const OPTION_MARKS = '-–/';
/** The second byte is zero, as in UTF-16LE text that starts with a Latin character. */
const UTF16_BASE64_START = /^[A-Za-z\d][AQgw][AB][A-Za-z\d+/]{3}/;

/** PowerShell accepts `-ec` and every prefix of `-EncodedCommand`. */
function isEncodedCommand(name: string, value: string): boolean {
  if (!OPTION_MARKS.includes(name.charAt(0)) || !UTF16_BASE64_START.test(value)) return false;
  const option = name.replace(/^.-?/, '').toLowerCase();
  return option === 'ec' || 'encodedcommand'.startsWith(option);
}

/** Returns the JSON object or array that starts at `offset` in `text`, or null if it is not valid. */
function readJson(text: string, offset: number, workBudget: WorkBudget): string | null {
  const excerpt = text.slice(offset, offset + MAX_JSON_LENGTH);
  const { error } = scanJson(excerpt, workBudget);
  return !error || error.expectation === 'end' ? excerpt.slice(0, error?.offset).trimEnd() : null;
}

/** In an access log, a URL after the status and size is not the URL that was requested. */
function getLogFieldName(text: string, { type, start }: TextToken): string | undefined {
  const isReferrer = type === 'url' && STATUS_AND_SIZE.test(text.slice(Math.max(0, start - 20), start));
  return isReferrer ? 'referrer' : undefined;
}

function splitToken({ type, text }: TextToken): Candidate[] {
  if (type === 'word') return splitWord(text);
  if (type === 'url') return [{ value: trimUrl(text) }];
  return type === 'phrase' ? [{ value: text.trimEnd() }] : [];
}

function createCandidateMember({ name, value }: Candidate, origin: string | undefined): NestedValue {
  return name === undefined ? { role: 'member', origin, value } : createMember(name, value);
}

/** Creates a function that names the line of ascending offsets in `text`, if it has several lines. */
function createLineNamer(text: string): (offset: number) => string | undefined {
  let lineEnd = text.indexOf('\n');
  let lineNumber = 1;
  let lineName = lineEnd === -1 ? undefined : 'line 1';
  return (offset) => {
    while (lineEnd !== -1 && lineEnd < offset) {
      lineEnd = text.indexOf('\n', lineEnd + 1);
      lineNumber += 1;
      lineName = `line ${lineNumber}`;
    }
    return lineName;
  };
}

/**
 * Finds the candidate values in free `text` from `start`, in one pass. Each origin is the label before the
 * value or, failing that, its line.
 */
export function findTextMembers(text: string, workBudget: WorkBudget, start = 0): TextMembers {
  const getLineName = createLineNamer(text);
  const members = findUnlabeledPasswords(text);
  let label: TextToken | null = null;
  let remainingJsonCount = MAX_JSON_COUNT;

  /** Adds the members that `token` starts, and returns the offset after them. */
  function readToken(token: TextToken): number {
    workBudget.charge(COST_PER_TOKEN);
    if (token.type === 'label') {
      label = token;
      const secret = readLabeledSecret(text, token);
      if (secret === null) return token.end;
      members.push({ role: 'member', origin: token.text, value: secret, isSecret: true });
      return text.indexOf(secret, token.end) + secret.length;
    }
    const origin =
      label?.end === token.start ? label.text : (getLogFieldName(text, token) ?? getLineName(token.start));
    if (token.type === 'json' && remainingJsonCount > 0) {
      remainingJsonCount -= 1;
      const json = readJson(text, token.start, workBudget);
      if (json !== null) members.push({ role: 'member', origin, value: json });
      return json === null ? token.end : token.start + json.length;
    }
    if (origin !== undefined && isEncodedCommand(origin, token.text)) {
      members.push({ role: 'member', origin, value: token.text, expectedKind: 'base64' });
    } else {
      splitToken(token).forEach((candidate) => members.push(createCandidateMember(candidate, origin)));
    }
    return token.end;
  }

  let token = findNextToken(text, start, workBudget);
  while (token && token !== 'limitReached') token = findNextToken(text, readToken(token), workBudget);
  return { nestedValues: selectMembers(members), notices: token ? [PARTIAL_SEARCH_NOTICE] : [] };
}
