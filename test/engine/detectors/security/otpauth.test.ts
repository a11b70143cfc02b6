import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

const SECRET = 'JBSWY3DPEHPK3PXP';
const URI = `otpauth://totp/Big%20Corp:ada%40example.com?secret=${SECRET}`;

test('summarizes the issuer and account in place of the URL card', () => {
  expect(inspectInput(URI)).toMatchObject([{ kind: 'otpauth', summary: 'Big Corp · ada@example.com' }]);
});

test('shows the defaults of omitted parameters', () => {
  expect(getFieldValues(findCard(URI, 'otpauth'))).toMatchObject({
    Algorithm: 'SHA1',
    Digits: '6',
    Period: '30 seconds',
  });
});

test('shows the counter of an HOTP account', () => {
  expect(getFieldValues(findCard(`otpauth://hotp/ada?secret=${SECRET}&counter=77`, 'otpauth')).Counter).toBe(
    '77',
  );
});

test('prefers the issuer parameter to the label', () => {
  expect(findCard(`${URI}&issuer=Small+Shop`, 'otpauth').headline).toBe('Small Shop');
});

test('marks both spellings of the secret', () => {
  expect(findCard(`${URI}%3D`, 'otpauth').secrets).toEqual([`${SECRET}=`, `${SECRET}%3D`]);
});

test('excludes a trailing full stop from the secret', () => {
  expect(inspectInput(`${URI}.`)).toEqual(inspectInput(URI));
});

test.each([
  ['otpauth://totp/ada?issuer=Shop', 'The secret is missing'],
  ['otpauth://totp/ada?secret=0189!', 'The secret is not valid Base32'],
])('names the fault in %s', (input, message) => {
  expect(findCard(input, 'otpauth').notices).toEqual([{ severity: 'error', message }]);
});

test('treats a Google Authenticator export as a secret', () => {
  expect(findCard('otpauth-migration://offline?data=CgcKBUhlbGxv', 'otpauth').secrets).toEqual([
    'CgcKBUhlbGxv',
  ]);
});

test('does not read an unknown type as an account', () => {
  expect(getTopLevelKinds(`otpauth://settings/ada?secret=${SECRET}`)).not.toContain('otpauth');
});
