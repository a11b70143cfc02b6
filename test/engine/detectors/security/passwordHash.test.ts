import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

const KIND = 'password-hash';

function createDigits(length) {
  return 'N9qo8uLOickgx2ZMRZoMye'.repeat(4).slice(0, length);
}

const BCRYPT_HASH = `$2b$12$${createDigits(53)}`;

test.each([
  ['bcrypt · Cost 12', BCRYPT_HASH],
  [
    'argon2id · 65,536 KiB · 3 iterations',
    `$argon2id$v=19$m=65536,t=3,p=4$${createDigits(22)}$${createDigits(43)}`,
  ],
  ['scrypt · Cost 16', `$scrypt$ln=16,r=8,p=1$${createDigits(22)}$${createDigits(43)}`],
  ['yescrypt', `$y$j9T$${createDigits(22)}$${createDigits(43)}`],
  ['SHA-512 crypt', `$6$salt$${createDigits(86)}`],
  ['SHA-256 crypt · 10,000 rounds', `$5$rounds=10000$salt$${createDigits(43)}`],
  ['PBKDF2 (Django) · 600,000 iterations', `pbkdf2_sha256$600000$salt$${createDigits(43)}=`],
  [
    'SCRAM-SHA-256 · 4,096 iterations',
    `SCRAM-SHA-256$4096:c2FsdA==$${createDigits(43)}=:${createDigits(43)}=`,
  ],
  ['SSHA', `{SSHA}${createDigits(32)}`],
])('identifies %s', (summary, input) => {
  expect(inspectInput(input)).toMatchObject([{ kind: KIND, summary }]);
});

test('separates the salt from the hash', () => {
  expect(getFieldValues(findCard(`$2b$12$${'s'.repeat(22)}${'h'.repeat(31)}`, KIND))).toMatchObject({
    Salt: 's'.repeat(22),
    Hash: 'h'.repeat(31),
  });
});

test('marks the hash as a secret', () => {
  expect(findCard(BCRYPT_HASH, KIND).secrets).toEqual([BCRYPT_HASH.slice(-31)]);
});

test.each([
  ['htpasswd', `ada:${BCRYPT_HASH}`],
  ['/etc/shadow', `ada:${BCRYPT_HASH}:19000:0:99999:7:::`],
  ['Docker Compose', `ada:${BCRYPT_HASH.split('$').join('$$')}`],
])('reads a line from %s', (_source, input) => {
  expect(getFieldValues(findCard(input, KIND))).toMatchObject({ User: 'ada', Scheme: 'bcrypt' });
});

test.each(['{bcrypt}', 'bcrypt_sha256$', '$wp'])('reads a hash after the prefix %s', (prefix) => {
  expect(findCard(prefix + BCRYPT_HASH, KIND).headline).toBe('bcrypt');
});

test('warns about an outdated scheme', () => {
  expect(findCard(`$1$salt$${createDigits(22)}`, KIND).notices).toEqual([
    { severity: 'warning', message: 'Outdated scheme: passwords are quick to crack' },
  ]);
});

test('warns about a low bcrypt cost', () => {
  expect(findCard(`$2y$05$${createDigits(53)}`, KIND).notices).toEqual([
    { severity: 'warning', message: 'Low cost: use at least 10' },
  ]);
});

test('reports a bcrypt hash that a short column truncated', () => {
  expect(findCard(BCRYPT_HASH.slice(0, 50), KIND).verdict?.message).toBe(
    'Wrong length: 50 characters instead of 60',
  );
});

test.each(['$5$10$15$20$25$30$35$40', '${DATABASE_PASSWORD_HASH}'])('does not read %s as a hash', (input) => {
  expect(getTopLevelKinds(input)).not.toContain(KIND);
});
