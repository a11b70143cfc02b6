import type { NestedValue } from '@/engine/detector';
import { isPlaceholder, isSecretName } from '@/engine/shared/members/members';
import { trimPunctuation } from './textCandidates';
import type { TextToken } from './textPatterns';

const QUOTED_SECRET = /(?<=["'])[^"'\n\\]{1,4096}(?=\\?["'])/y;
/** A password may contain `&`, `,`, `;` and `<`, so these end it only before another name or an end tag. */
const UNQUOTED_SECRET = /(?!Basic |[>[{])[^\s"'&,;<]+(?:[&,;<](?![\w-]{1,40}[=:]|amp;|\/)[^\s"'&,;<]+){0,8}/y;
const ORDINARY_WORD = /^[A-Za-z]?[a-z]*$/;
const LINE_REST = /[^\n]{1,200}/y;
const PASSWORD_NAME = /^[\w.-]*pass(?:word|phrase)$/i;
/** The first word of a validation message, or a type in code. */
const PASSWORD_REMARK =
  /^(?:required|optional|missing|invalid|incorrect|wrong|changed|reset|must|should|can|cannot|is|not|too|at|the|see|yes|no|str|string)\b/i;

/** Passwords that have no label. `keyword` is a cheap guard, and each `pattern` captures the password. */
const PASSWORD_RULES: { keyword: string; pattern: RegExp }[] = [
  // SQL.
  { keyword: 'password ', pattern: /\bpassword '([^'\n]{1,200})'/gi },
  { keyword: 'identified ', pattern: /\bidentified (?:with \w{1,40} )?by '([^'\n]{1,200})'/gi },
  // A sentence or `.netrc`, where only a digit tells a password from the next word.
  { keyword: 'password ', pattern: /(?<![\w-])password (?:is:? )?(?=\S{0,99}\d)(\w\S{5,99}[^\s.,;])/gi },
  // Short options, whose meaning depends on the program.
  { keyword: 'mysql', pattern: /\bmysql(?:dump|admin)? (?:[^\n;|]{0,200}? )?-p["']?([^\s"']+)/g },
  { keyword: 'sshpass', pattern: /\bsshpass -p ?["']?([^\s"']+)/g },
  { keyword: ' login ', pattern: /\b(?:docker|podman|az|oc) login (?:[^\n;|]{0,200}? )?-p ["']?([^\s"']+)/g },
  { keyword: ' pass:', pattern: / -(?:pass(?:in|out)?|password) pass:([^\s"']+)/g },
  { keyword: 'redis-cli', pattern: /\bredis-cli (?:[^\n;|]{0,200}? )?-a ["']?([^\s"']+)/g },
  { keyword: 'curl ', pattern: /\bcurl (?:[^\n;|]{0,200}? )?(?:-u|--user) ["']?[^\s:]{1,100}:([^\s"']+)/g },
];

/** Each rule is another pass over the text, so only its start is searched. */
const MAX_SEARCHED_LENGTH = 32 * 1024;

function matchAt(pattern: RegExp, text: string, offset: number): string | undefined {
  pattern.lastIndex = offset;
  return pattern.exec(text)?.[0];
}

/** Words are a secret only on a line of their own, as in `Password: correct horse`. */
function readPassphrase(text: string, { text: name, start, end }: TextToken): string | undefined {
  const isAtLineStart = start === 0 || text[start - 1] === '\n';
  if (!isAtLineStart || !PASSWORD_NAME.test(name)) return undefined;
  const phrase = matchAt(LINE_REST, text, end)?.trimEnd() ?? '';
  return PASSWORD_REMARK.test(phrase) ? undefined : phrase;
}

function readUnquotedSecret(text: string, label: TextToken): string | undefined {
  const value = trimPunctuation(matchAt(UNQUOTED_SECRET, text, label.end) ?? '');
  if (value === '') return undefined;
  // In "invalid token: expired", the value is only a word.
  const mayBeProse = !'=>'.includes(text.charAt(label.end - 1)) && ORDINARY_WORD.test(value);
  return mayBeProse ? readPassphrase(text, label) : value;
}

/** Returns the value after `label` in `text` if it is a secret, and otherwise null. */
export function readLabeledSecret(text: string, label: TextToken): string | null {
  if (!isSecretName(label.text) && label.text !== 'Bearer') return null;
  const value = matchAt(QUOTED_SECRET, text, label.end) ?? readUnquotedSecret(text, label);
  return value === undefined || isPlaceholder(value) ? null : value.replace(/^Bearer /, '');
}

/** Finds the passwords that commands, SQL statements and sentences in `text` give without a label. */
export function findUnlabeledPasswords(text: string): NestedValue[] {
  const searchedText = text.slice(0, MAX_SEARCHED_LENGTH);
  const lowerCaseText = searchedText.toLowerCase();
  return PASSWORD_RULES.filter(({ keyword }) => lowerCaseText.includes(keyword))
    .flatMap(({ pattern }) => [...searchedText.matchAll(pattern)])
    .map(([, password = '']) => password)
    .filter((password) => !isPlaceholder(password))
    .map((value) => ({ role: 'member', origin: 'password', value, isSecret: true }));
}
