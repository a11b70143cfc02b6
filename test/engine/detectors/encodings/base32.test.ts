import { getDecodedText } from '@/test/engine/support/decodedOutput';
import { getTopLevelKinds } from '@/test/engine/support/inspect';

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
