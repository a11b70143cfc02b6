import type { NestedValue } from '@/engine/detector';
import { MAX_MEMBER_COUNT } from '@/engine/limits';

const SECRET_NAME_ENDINGS = [
  /pass(?:word|wd|phrase)|(?:\b|_)(?:pwd|pass)/,
  /secret(?:_?(?:string|value|key_base))?/,
  // A token for the next page of results grants nothing.
  /(?<!(?:page|next|continuation|sync)[_.-]?)token/,
  /(?:api|app|auth|access|account|private|secret|signing|encryption|master|preshared|subscription)[ _.-]?key/,
  /credentials?|\bauthorization/,
  // An element of a list of secrets.
  /(?:passwords|secrets|tokens|api[_-]?keys)\[\d{1,6}\]/,
  /\b(?:j?sessionid|phpsessid|connect\.sid)/,
  // A Kubernetes TLS Secret, a kubeconfig, Docker's config.json and `.npmrc`.
  /tls\.key|client-key-data|^auths\..{1,200}\.auth|^_auth/,
];

const ENVIRONMENT_SUFFIX = /(?:_(?:prod|production|staging|dev|test))?/;

/** Matches backward from the end of a name, so that its cost does not depend on the name's length. */
const SECRET_NAME_ENDING = new RegExp(
  `(?<=(?:${SECRET_NAME_ENDINGS.map(({ source }) => source).join('|')})${ENVIRONMENT_SUFFIX.source})`,
  'iy',
);

/** A flag, a variable reference, a redaction or a directory, which stands where a secret could. */
const PLACEHOLDER =
  /^(?:true|false|null|none|undefined|[*•x]*|\$\{.*\}|\$[A-Z_]+|\{\{.*\}\}|<[\w -]*>|\[?(?:redacted|filtered)\]?|\/(?:home|users|root|run|var|tmp|etc)\b.*)$/i;

/** Words and small numbers, which no detector reads as `likely`. */
const ORDINARY_VALUE = /^(?:[A-Z]?[a-z _-]*|[A-Z _-]*|-?\d{1,7})$/;

/** A JWT, a PEM block, an AWS key, or a long run in mixed case, as API keys and Base64 are. */
const TOKEN_START =
  /^(?:eyJ|-----BEGIN|A[KS]IA|(?=[\w+/.-]{24})[\d_+/-]{0,4}(?:[A-Z][A-Z\d_+/-]{0,20}[a-z]|[a-z][a-z\d_+/-]{0,12}[A-Z]))/;
const URL_START = /^[a-z][a-z\d+]{1,15}\[?:\]?\/\//i;
/** An IPv4 or email address. */
const ADDRESS_START = /^(?:\d{1,3}\[?\.\]?\d{1,3}\[?\.|[\w.+-]{1,64}@)/;

const AWS_ACCOUNT_ID_LENGTH = 12;

/** More than the engine reads, so that it reports the cut and masks secrets beyond its budget. */
const MAX_DISTINCT_COUNT = 1000;

/** Whether a key, parameter or header called `name` conventionally holds a secret. */
export function isSecretName(name: string): boolean {
  SECRET_NAME_ENDING.lastIndex = name.length;
  return SECRET_NAME_ENDING.test(name);
}

/** Whether `value` only stands in for a secret. */
export function isPlaceholder(value: string): boolean {
  return PLACEHOLDER.test(value);
}

/** Whether `value` is a real secret, judged by its `name`. */
export function isSecretEntry(name: string, value: string): boolean {
  return isSecretName(name) && !isPlaceholder(value);
}

/** A named member of a container. It is marked as a secret if `origin` ends in a name such as "password". */
export function createMember(origin: string, value: string): NestedValue {
  return { role: 'member', origin, value, isSecret: isSecretEntry(origin, value) };
}

/** One AWS account ID in ten has the check digit of a barcode. */
function isAwsAccountId(origin: string, value: string): boolean {
  return value.length === AWS_ACCOUNT_ID_LENGTH && /^\d+$/.test(value) && /account|owner/i.test(origin);
}

function isInformative({ origin = '', value, isSecret, expectedKind }: NestedValue): boolean {
  if (isSecret || expectedKind !== undefined || typeof value !== 'string') return true;
  return !ORDINARY_VALUE.test(value) && !isAwsAccountId(origin, value);
}

/** Lower is more telling. */
function getPriority({ value, isSecret, expectedKind }: NestedValue): number {
  if (isSecret || expectedKind === 'jwk' || typeof value !== 'string') return 0;
  if (TOKEN_START.test(value)) return 1;
  if (URL_START.test(value)) return 2;
  return ADDRESS_START.test(value) ? 3 : 4;
}

/**
 * Drops the `members` that cannot tell anything. If the rest exceed the engine's budget, puts the most telling
 * first and bounds their count. Repeats are kept, because the engine counts them.
 */
export function selectMembers(members: NestedValue[]): NestedValue[] {
  const informativeMembers = members.filter(isInformative);
  if (informativeMembers.length <= MAX_MEMBER_COUNT) return informativeMembers;

  const occurrencesByValue = new Map<NestedValue['value'], NestedValue[]>();
  const groupsByPriority: NestedValue[][][] = [];
  informativeMembers.forEach((member) => {
    const knownOccurrences = occurrencesByValue.get(member.value);
    if (knownOccurrences) {
      knownOccurrences.push(member);
      return;
    }
    const groups = (groupsByPriority[getPriority(member)] ??= []);
    if (groups.length === MAX_DISTINCT_COUNT) return;
    const occurrences = [member];
    occurrencesByValue.set(member.value, occurrences);
    groups.push(occurrences);
  });
  return groupsByPriority.flat().slice(0, MAX_DISTINCT_COUNT).flat();
}
