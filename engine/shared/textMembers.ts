import type { NestedValue } from '@/engine/detector';
import { scanJson } from './jsonScanner';
import { isSecretEntry, isSecretName, selectMembers } from './members';
import { type Candidate, splitWord, trimPunctuation } from './textCandidates';
import { createTextScanner, LABEL_GROUP_COUNT } from './textPatterns';

/** A name in the text, and the offset at which its value starts. */
type Label = { name: string; end: number };

const MAX_JSON_COUNT = 40;
const MAX_JSON_LENGTH = 32 * 1024;
/** The second byte is zero, as in UTF-16LE text that starts with a Latin character. */
const UTF16_BASE64_START = /^[A-Za-z\d][AQgw][AB][A-Za-z\d+/]{3}/;
const QUOTED_SECRET = /(?<=["'])[^"'\n\\]{1,4096}(?=\\?["'])/y;
const UNQUOTED_SECRET = /(?!Basic )[^\s"'&,;<>[{][^\s"'&,;<>]*/y;

/** PowerShell accepts `-ec` and every prefix of `-EncodedCommand`. */
function isEncodedCommand(name: string, value: string): boolean {
  if (!UTF16_BASE64_START.test(value)) return false;
  const option = /^[-–/]{1,2}(e[a-z]*)$/i.exec(name)?.[1]?.toLowerCase();
  return option !== undefined && (option === 'ec' || 'encodedcommand'.startsWith(option));
}

/** Returns the JSON object or array that starts at `offset` in `text`, or null if it is not valid. */
function readJson(text: string, offset: number): string | null {
  const excerpt = text.slice(offset, offset + MAX_JSON_LENGTH);
  const { error } = scanJson(excerpt);
  return !error || error.expectation === 'end' ? excerpt.slice(0, error?.offset).trimEnd() : null;
}

/** Returns the value after `label` if it is a secret. In "invalid token: expired" it is only a word. */
function readSecret(text: string, { name, end }: Label): string | null {
  if (!isSecretName(name) && name !== 'Bearer') return null;
  QUOTED_SECRET.lastIndex = end;
  UNQUOTED_SECRET.lastIndex = end;
  const quotedValue = QUOTED_SECRET.exec(text)?.[0];
  const value = quotedValue ?? trimPunctuation(UNQUOTED_SECRET.exec(text)?.[0] ?? '');
  const isProse = quotedValue === undefined && text[end - 1] !== '=' && /^[A-Za-z]?[a-z]*$/.test(value);
  return !isProse && isSecretEntry('secret', value) ? value.replace(/^Bearer /, '') : null;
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
export function findTextMembers(text: string, start = 0): NestedValue[] {
  const scanner = createTextScanner();
  const getLineName = createLineNamer(text);
  const members: NestedValue[] = [];
  let label: Label | null = null;
  let remainingJsonCount = MAX_JSON_COUNT;

  function readCandidates(match: RegExpExecArray): Candidate[] {
    const [jsonStart, phrase, url] = match.slice(LABEL_GROUP_COUNT + 1);
    if (phrase !== undefined) return [{ value: phrase.trimEnd() }];
    if (url !== undefined) return [{ value: trimPunctuation(url) }];
    if (jsonStart === undefined) return splitWord(match[0]);
    remainingJsonCount -= 1;
    const json = remainingJsonCount >= 0 ? readJson(text, match.index) : null;
    if (json === null) return [];
    scanner.lastIndex = match.index + json.length;
    return [{ value: json }];
  }

  scanner.lastIndex = start;
  for (let match = scanner.exec(text); match; match = scanner.exec(text)) {
    const labelName = match.slice(1, LABEL_GROUP_COUNT + 1).join('');
    if (labelName !== '') {
      label = { name: labelName, end: scanner.lastIndex };
      const secret = readSecret(text, label);
      if (secret !== null) members.push({ role: 'member', origin: labelName, value: secret, isSecret: true });
      if (secret !== null) scanner.lastIndex = text.indexOf(secret, label.end) + secret.length;
      continue;
    }
    const name = label?.end === match.index ? label.name : undefined;
    const isScript = name !== undefined && isEncodedCommand(name, match[0]);
    for (const candidate of readCandidates(match)) {
      const isSecret = candidate.name !== undefined && isSecretEntry(candidate.name, candidate.value);
      members.push({
        role: 'member',
        origin: candidate.name ?? name ?? getLineName(match.index),
        value: isSecret ? (candidate.rawValue ?? candidate.value) : candidate.value,
        isSecret,
        expectedKind: isScript ? 'base64' : undefined,
      });
    }
  }
  return selectMembers(members);
}
