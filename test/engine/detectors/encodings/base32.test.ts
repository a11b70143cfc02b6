import { getDecodedText } from '@/test/engine/support/decodedOutput';
import { getKindChain, getTopLevelKinds } from '@/test/engine/support/inspect';

test.each([
  ['padded text', 'MZXW6YTBOI======', 'foobar'],
  ['unpadded text', 'MZXW6YTBOI', 'foobar'],
  ['lower case', 'mzxw6ytboi======', 'foobar'],
  ['groups of four', 'MZXW 6YTB OI', 'foobar'],
  ['the extended hex alphabet', 'CPNMUOJ1E8======', 'foobar'],
  ['the Crockford alphabet', 'CSQPYRK1E8', 'foobar'],
])('decodes %s', (_form, input, expected) => {
  expect(getDecodedText(input, 'base32')).toBe(expected);
});

test.each(['DATABASE', 'html5sec', 'ORDER2024ABC', 'MZXW6YTBOJ======'])(
  'does not read %j as Base32',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('base32');
  },
);

test('decodes the start of a value that is cut off', () => {
  expect(getDecodedText('KJSXG5DBOJ2CAZLWMVZHSIDXN5ZGWZLSEB2', 'base32')).toBe('Restart every worker');
});

test('decodes a long value that has no digit', () => {
  expect(getKindChain('GAYTCMJQGEYDCIBQGEYTCMBQGEYSAMBRGEYDAMJQGEQDAMJRGEYDAMJQ')).toEqual([
    'base32',
    'binary',
  ]);
});
