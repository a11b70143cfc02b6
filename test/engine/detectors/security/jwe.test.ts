import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

function createToken(header, segmentSizes = [256, 12, 100, 16]) {
  const segments = [
    Buffer.from(JSON.stringify(header)),
    ...segmentSizes.map((size) => Buffer.alloc(size, 7)),
  ];
  return segments.map((bytes) => bytes.toString('base64url')).join('.');
}

test('names both algorithms', () => {
  expect(inspectInput(createToken({ alg: 'RSA-OAEP', enc: 'A256GCM' }))).toMatchObject([
    { kind: 'jwe', summary: 'Encrypted token · RSA-OAEP · A256GCM' },
  ]);
});

test('shows header parameters and the size of the ciphertext', () => {
  const card = findCard(createToken({ alg: 'RSA-OAEP', enc: 'A256GCM', kid: 'key-1' }), 'jwe');

  expect(getFieldValues(card)).toMatchObject({ 'Key ID (kid)': 'key-1', Ciphertext: '100 bytes' });
});

test('accepts the empty key segment of direct encryption', () => {
  expect(findCard(createToken({ alg: 'dir', enc: 'A128GCM' }, [0, 12, 40, 16]), 'jwe').notices).toEqual([]);
});

test('warns about RSA1_5', () => {
  const card = findCard(createToken({ alg: 'RSA1_5', enc: 'A128GCM' }), 'jwe');

  expect(card.notices).toEqual([
    { severity: 'warning', message: 'RSA1_5 is open to padding oracle attacks' },
  ]);
});

test('reads three segments with enc as a truncated JWE', () => {
  expect(inspectInput(createToken({ alg: 'A128KW', enc: 'A128GCM' }, [24, 12]))).toMatchObject([
    { kind: 'jwe', notices: [{ message: 'Cut short: 3 of 5 parts are here' }] },
  ]);
});

test('does not read five segments without enc as a JWE', () => {
  expect(getTopLevelKinds(createToken({ alg: 'HS256' }))).not.toContain('jwe');
});
