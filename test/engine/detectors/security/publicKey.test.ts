import { createHash, generateKeyPairSync, sign } from 'node:crypto';
import { flattenCards } from '@/engine';
import { findCard, getFieldValues, inspectInput } from '@/test/engine/support/inspect';
import { OPENPGP_KEY } from './fixtures';

const KIND = 'public-key';
const rsaKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).publicKey;

function exportPem(key, type = 'spki') {
  return key.export({ type, format: 'pem' });
}

test.each([
  ['RSA 2048-bit', rsaKey],
  ['EC P-384', generateKeyPairSync('ec', { namedCurve: 'P-384' }).publicKey],
  ['EC secp256k1', generateKeyPairSync('ec', { namedCurve: 'secp256k1' }).publicKey],
  ['Ed25519', generateKeyPairSync('ed25519').publicKey],
  ['X25519', generateKeyPairSync('x25519').publicKey],
])('identifies an %s key', (summary, key) => {
  expect(inspectInput(exportPem(key))).toMatchObject([{ kind: KIND, summary }]);
});

test.each(['spki', 'pkcs1'])('fingerprints the SubjectPublicKeyInfo of a key in %s form', (type) => {
  const expectedPin = createHash('sha256')
    .update(rsaKey.export({ type: 'spki', format: 'der' }))
    .digest('base64');

  expect(getFieldValues(findCard(exportPem(rsaKey, type), KIND))['Public key pin']).toBe(expectedPin);
});

test('reads a key without PEM boundaries', () => {
  const input = rsaKey.export({ type: 'spki', format: 'der' }).toString('base64');

  expect(findCard(input, KIND).headline).toBe('RSA 2048-bit');
});

test('warns about a short RSA key', () => {
  const { publicKey } = generateKeyPairSync('rsa', { modulusLength: 1024 });

  expect(findCard(exportPem(publicKey), KIND).notices).toEqual([
    { severity: 'warning', message: 'Weak key: RSA needs at least 2048 bits' },
  ]);
});

test('gives the algorithm but no size for a truncated key', () => {
  expect(findCard(exportPem(rsaKey).slice(0, 150), KIND)).toMatchObject({
    headline: 'RSA',
    notices: [{ message: 'Cut short: part of it is missing' }],
  });
});

test('reads the user and fingerprint of an OpenPGP key', () => {
  expect(getFieldValues(findCard(OPENPGP_KEY.block, KIND))).toMatchObject({
    'User ID': 'Ada <ada@example.com>',
    Fingerprint: OPENPGP_KEY.fingerprint,
    'Key type': 'Ed25519',
  });
});

test('does not read an ECDSA signature as an RSA key', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-521' });
  const cards = flattenCards(
    inspectInput(sign('sha512', Buffer.from('message'), privateKey).toString('base64')),
  );

  expect(cards.map(({ kind }) => kind)).not.toContain(KIND);
});
