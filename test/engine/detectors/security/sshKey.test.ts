import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';
import { SSH_CERTIFICATE, SSH_ED25519_KEY, SSH_RSA_KEY } from './fixtures';

const KIND = 'ssh-key';
const RSA_BASE64 = SSH_RSA_KEY.line.split(' ')[1];

function wrapLines(text) {
  return text.match(/.{1,70}/g).join('\n');
}

test('summarizes the algorithm, size and comment', () => {
  expect(inspectInput(`${SSH_RSA_KEY.line} ada at work`)).toMatchObject([
    { kind: KIND, summary: 'RSA 3072-bit · ada at work' },
  ]);
});

test.each([
  ['a public key file', SSH_RSA_KEY.line],
  ['a wrapped line', wrapLines(SSH_RSA_KEY.line)],
  ['a bare blob', RSA_BASE64],
  [
    'RFC 4716',
    `---- BEGIN SSH2 PUBLIC KEY ----\nComment: "laptop"\n${wrapLines(RSA_BASE64)}\n---- END SSH2 PUBLIC KEY ----`,
  ],
])('fingerprints %s as ssh-keygen does', (_description, input) => {
  expect(getFieldValues(findCard(input, KIND)).Fingerprint).toBe(SSH_RSA_KEY.fingerprint);
});

test('shows the options of an authorized_keys line', () => {
  const card = findCard(`command="backup --all",no-pty ${SSH_ED25519_KEY.line}`, KIND);

  expect(getFieldValues(card).Options).toBe('command="backup --all",no-pty');
});

test('shows the hosts of a known_hosts line', () => {
  const card = findCard(`git.example.com,192.0.2.1 ${SSH_ED25519_KEY.line}`, KIND);

  expect(getFieldValues(card).Hosts).toBe('git.example.com,192.0.2.1');
});

test('gives each further key of a file its own card', () => {
  const [card] = inspectInput(`# team\n${SSH_ED25519_KEY.line}\n\n${SSH_RSA_KEY.line}`);

  expect(card.children).toMatchObject([{ origin: 'Key 2 of 2', headline: 'RSA 3072-bit' }]);
});

test('leads with the expiry of a certificate', () => {
  expect(findCard(SSH_CERTIFICATE.line, KIND).summary).toBe(
    'Expired 2 years ago · ECDSA P-521 certificate · deploy-7',
  );
});

test('shows the key, principals and authority of a certificate', () => {
  expect(getFieldValues(findCard(SSH_CERTIFICATE.line, KIND))).toMatchObject({
    Fingerprint: SSH_CERTIFICATE.fingerprint,
    Principals: 'root, web',
    'Signed by (unverified)': SSH_ED25519_KEY.fingerprint,
  });
});

test('reports a truncated key in place of a wrong fingerprint', () => {
  const card = findCard(SSH_RSA_KEY.line.slice(0, 101), KIND);

  expect(card.notices).toEqual([{ severity: 'error', message: 'Cut short: part of it is missing' }]);
  expect(getFieldValues(card)).not.toHaveProperty('Fingerprint');
});

test.each([
  'ssh-rsa AAAA is how it starts',
  `key: ${SSH_ED25519_KEY.line}`,
  `Please add ${SSH_ED25519_KEY.line}`,
])('does not read %s as a key file', (input) => {
  expect(getTopLevelKinds(input)).not.toContain(KIND);
});
