import { gzipSync } from 'node:zlib';
import { getDecodedText, SENTENCE } from '@/test/engine/support/decodedOutput';
import { findCard, getFieldValues, getKindChain, getTopLevelKinds } from '@/test/engine/support/inspect';

test.each([
  ['UTF-8', 'caf%C3%A9%20noir', 'café noir'],
  ['Windows-1252', 'caf%E9%20noir', 'café noir'],
  ['%u escapes', '%u0048%u0069%20there', 'Hi there'],
  ['a form value', 'Hello+there%21', 'Hello there!'],
  ['a stray percent sign', '100%%20sure', '100% sure'],
  ['partly encoded words', 'Hello%2C world%21', 'Hello, world!'],
])('decodes %s', (_form, input, expected) => {
  expect(getDecodedText(input, 'url-encoding')).toBe(expected);
});

test('keeps a literal plus when spaces are percent-encoded', () => {
  expect(getDecodedText('a%20+%20b', 'url-encoding')).toBe('a + b');
});

test('keeps the plus of Base64', () => {
  expect(getDecodedText('q83v+SNFZ4k%3D', 'url-encoding')).toBe('q83v+SNFZ4k=');
});

test('says how a plus was read', () => {
  expect(getFieldValues(findCard('Hello+there%21', 'url-encoding'))).toMatchObject({
    'Plus signs': 'Read as spaces',
  });
});

test('shows no spelling of a password that is not masked', () => {
  const { fields, secrets } = findCard('{"password":"p%40ss+word123"}', 'url-encoding');
  const spellings = fields.map((field) => field.value).filter((value) => value.includes('word123'));

  expect(secrets).toEqual(expect.arrayContaining(spellings));
});

test('leaves out a last character that is cut off', () => {
  expect(getDecodedText(encodeURIComponent('Привет').slice(0, -2), 'url-encoding')).toBe('Приве');
});

test('decodes double encoding as two layers', () => {
  expect(getKindChain('two%2520layers')).toEqual(['url-encoding', 'url-encoding']);
});

test('passes escaped bytes to the next layer', () => {
  expect(getKindChain(gzipSync(SENTENCE).toString('hex').replace(/../g, '%$&'))).toEqual([
    'url-encoding',
    'gzip',
  ]);
});

test.each(['100% done', '%APPDATA%', '%DATE%', '%5d', 'https://example.com/a%20b'])(
  'does not read %j as URL encoding',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('url-encoding');
  },
);
