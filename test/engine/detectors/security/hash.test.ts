import { createHash } from 'node:crypto';
import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

function calculateDigest(algorithm, encoding = 'hex', content = 'content') {
  return createHash(algorithm).update(content).digest(encoding);
}

const SHA256_HEX = calculateDigest('sha256');

test.each([
  ['md5', 'Probably MD5 · 128 bits'],
  ['sha1', 'Probably SHA-1 · 160 bits'],
  ['sha256', 'Probably SHA-256 · 256 bits'],
  ['sha512', 'Probably SHA-512 · 512 bits'],
])('guesses %s from the length', (algorithm, summary) => {
  expect(inspectInput(calculateDigest(algorithm))).toMatchObject([{ kind: 'hash', summary }]);
});

test('lists the other algorithms of the same length', () => {
  expect(getFieldValues(findCard(SHA256_HEX, 'hash'))['Same length']).toContain('SHA3-256');
});

test.each([
  `sha256:${SHA256_HEX}`,
  `sha256=${SHA256_HEX}`,
  `sha256-${calculateDigest('sha256', 'base64')}`,
  `SHA256:${calculateDigest('sha256', 'base64').slice(0, -1)}`,
  `SHA2-256(app.zip)= ${SHA256_HEX}`,
  `SHA256 (app.zip) = ${SHA256_HEX}`,
  `sha256 Fingerprint=${SHA256_HEX.toUpperCase().match(/../g).join(':')}`,
])('takes the algorithm from %s', (input) => {
  expect(getFieldValues(findCard(input, 'hash'))).toMatchObject({ Algorithm: 'SHA-256', Hex: SHA256_HEX });
});

test('names the file of a sha256sum line', () => {
  expect(getFieldValues(findCard(`${SHA256_HEX} *my app.zip`, 'hash')).File).toBe('my app.zip');
});

test('lists the files of a checksum list', () => {
  const otherHex = calculateDigest('sha256', 'hex', 'other');

  expect(getFieldValues(findCard(`${SHA256_HEX}  a.zip\n${otherHex}  b.zip`, 'hash'))).toEqual({
    'a.zip': SHA256_HEX,
    'b.zip': otherHex,
  });
});

test.each(['md5', 'sha1', 'sha256'])('recognizes the %s digest of empty input', (algorithm) => {
  expect(findCard(calculateDigest(algorithm, 'hex', ''), 'hash').details).toEqual(['Hash of empty input']);
});

test.each([
  ['decimal digits', '1234567890'.repeat(4)],
  ['a padded number', 'ff'.padStart(64, '0')],
  ['the hex of text', Buffer.from('Sixteen letters.').toString('hex')],
  ['hex of another length', SHA256_HEX.slice(0, 50)],
  ['a digest of the wrong length for its name', `sha512:${SHA256_HEX}`],
  ['a line of git log', `${calculateDigest('sha1')} Fix the build`],
])('does not read %s as a hash', (_description, input) => {
  expect(getTopLevelKinds(input)).not.toContain('hash');
});
