import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createError, createWarning } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';
import { formatInteger } from '@/utils/format';
import { PASSWORD_HASH_SCHEMES, type PasswordHashScheme } from './passwordHashSchemes';

const CANDIDATE_PATTERN = /^(?=md5|\S{0,80}[$*{])\S{20,400}$/;
/** A line of htpasswd or /etc/shadow. In the latter, "!" locks the account and aging fields follow. */
const ACCOUNT_LINE_PATTERN = /^([\w.@$-]{1,64}):!{0,2}([${][^:]+)(?::[\d:-]*)?$/;
/** What Django, Spring Security, WordPress and LDAP put before a hash in a standard format. */
const WRAPPER_PATTERN = /^(?:argon2|bcrypt(?:_sha256)?\$|\$wp|\{[\w-]{1,20}\})(?=\$)/;
const MALFORMED_BCRYPT_PATTERN = /^\$2[abxy]\$\d\d\$[./A-Za-z\d]+$/;

/** OWASP's minimum for bcrypt. */
const MIN_BCRYPT_COST = 10;

/** The parameters that the summary mentions, with the phrase for each. */
const PARAMETER_FORMATTERS: Record<string, (count: string) => string> = {
  Cost: (count) => `Cost ${count}`,
  'Memory (KiB)': (count) => `${count} KiB`,
  Iterations: (count) => `${count} ${count === '1' ? 'iteration' : 'iterations'}`,
  Rounds: (count) => `${count} rounds`,
};

function describeHash(scheme: PasswordHashScheme, groups: (string | undefined)[], user?: string): Detection {
  const parameters = new Map(scheme.labels.map((label, index) => [label, groups[index]]));
  const name = parameters.get('Scheme') ?? scheme.name;
  parameters.delete('Scheme');
  const hasLowCost = name === 'bcrypt' && Number(parameters.get('Cost')) < MIN_BCRYPT_COST;
  return {
    confidence: Confidence.certain,
    headline: name,
    details: compact(
      [...parameters].map(([label, digits]) =>
        digits === undefined ? null : PARAMETER_FORMATTERS[label]?.(formatInteger(Number(digits))),
      ),
    ),
    notices: compact([
      scheme.isWeak && createWarning('Outdated scheme: passwords are quick to crack'),
      hasLowCost && createWarning(`Low cost: use at least ${MIN_BCRYPT_COST}`),
    ]),
    fields: compact([
      createField('Scheme', name),
      createField('User', user),
      ...[...parameters].map(([label, parameter]) => createField(label, parameter)),
      createField('Hash', groups.at(-1), { isSecret: true }),
    ]),
  };
}

function describeMalformedBcrypt(hash: string): Detection {
  return {
    confidence: Confidence.likely,
    verdict: createError(`Wrong length: ${hash.length} characters instead of 60`),
    headline: 'bcrypt',
    fields: compact([createField('Scheme', 'bcrypt'), createField('Hash', hash, { isSecret: true })]),
  };
}

function detectPasswordHash(value: InputValue): Detection | null {
  if (typeof value !== 'string' || !CANDIDATE_PATTERN.test(value)) return null;
  const [, user, wrappedHash = value] = ACCOUNT_LINE_PATTERN.exec(value) ?? [];
  // Docker Compose files double each dollar sign.
  const hash = wrappedHash
    .replace(WRAPPER_PATTERN, '')
    .replace(/^\$\$.*/, (text) => text.replaceAll('$$', '$'));
  for (const scheme of PASSWORD_HASH_SCHEMES) {
    const match = scheme.pattern.exec(hash);
    if (match) return describeHash(scheme, match.slice(1), user);
  }
  return MALFORMED_BCRYPT_PATTERN.test(hash) ? describeMalformedBcrypt(hash) : null;
}

export const passwordHashDetector: Detector<'password-hash'> = {
  kind: 'password-hash',
  label: 'Password hash',
  detect: detectPasswordHash,
};
