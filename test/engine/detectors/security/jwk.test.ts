import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

const rsaKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).publicKey.export({ format: 'jwk' });
const privateKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({ format: 'jwk' });

test('summarizes a public key in place of the JSON card', () => {
  expect(inspectInput(JSON.stringify({ ...rsaKey, kid: 'key-1' }))).toMatchObject([
    { kind: 'jwk', summary: 'RSA 2048-bit · Public key · key-1', notices: [], secrets: [] },
  ]);
});

test('calculates the thumbprint of RFC 8037, appendix A.3', () => {
  const card = findCard(
    '{"kty":"OKP","crv":"Ed25519","x":"11qYAYKxCrfVS_7TyWQHOg7hcvPapiMlrwIaaPcHURo"}',
    'jwk',
  );

  expect(getFieldValues(card)['SHA-256 thumbprint']).toBe('kPrK_qmxVWaYVA9wwBF6Iuo3vVzz7TxHCTwXBygrS4k');
});

test('warns about private material', () => {
  expect(findCard(JSON.stringify(privateKey), 'jwk').notices).toEqual([
    { severity: 'warning', message: 'Contains private key material. Never publish it.' },
  ]);
});

test('gives the size of a symmetric key', () => {
  const input = JSON.stringify({ kty: 'oct', k: randomBytes(32).toString('base64url') });

  expect(findCard(input, 'jwk').summary).toBe('Symmetric 256-bit · Private key');
});

test('gives each key of a set its own card', () => {
  expect(findCard(JSON.stringify({ keys: [rsaKey, privateKey] }), 'jwk')).toMatchObject({
    headline: 'Set of 2 keys',
    children: [{ headline: 'RSA 2048-bit' }, { headline: 'EC P-256' }],
  });
});

test('marks private material in a set as a secret', () => {
  expect(findCard(JSON.stringify({ keys: [privateKey] }), 'jwk').secrets).toContain(privateKey.d);
});

test('names a missing member', () => {
  expect(findCard('{"kty":"RSA","e":"AQAB"}', 'jwk').notices).toEqual([
    { severity: 'error', message: 'Incomplete key: no n' },
  ]);
});

test.each(['{"kty":"cat"}', '{"columns":["kty"]}', '[null,"kty"]'])('leaves %s to the JSON card', (input) => {
  expect(getTopLevelKinds(input)).toEqual(['json']);
});

test('treats a key that is truncated inside its private member as a secret', () => {
  const input = '{"kty":"oct","k":"Zk3x9QpLm2Vb7Nc4';

  expect(inspectInput(input)).toMatchObject([{ kind: 'jwk', secrets: expect.arrayContaining([input]) }]);
});
