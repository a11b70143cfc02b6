import { deflateSync, gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { flattenCards } from '@/engine';
import { scanJson } from '@/engine/shared/json/jsonScanner';
import { checkCards } from '@/test/fuzz/checkCards';
import { createMutationArbitrary } from '@/test/fuzz/mutations';
import { encodeBase64 } from './support/base64';
import { inspectInput } from './support/inspect';

fc.configureGlobal({ seed: 20270115, numRuns: 300 });

describe('gives well-formed cards', () => {
  test.each([
    ['any Unicode text', fc.string({ unit: 'binary', maxLength: 200 })],
    ['any ASCII text', fc.string({ unit: 'binary-ascii', maxLength: 200 })],
    [
      'lone surrogates and delimiters',
      fc.string({ unit: fc.constantFrom(...'a1%=&:/.{"\\ ', '\ud800', '\udc00') }),
    ],
    ['any bytes in Base64', fc.uint8Array({ maxLength: 200, size: 'max' }).map(encodeBase64)],
  ])('for %s', (_, inputs) => {
    fc.assert(fc.property(inputs, checkCards));
  });

  test('for mutated examples of every kind', () => {
    fc.assert(fc.property(createMutationArbitrary(), checkCards), { numRuns: 1000 });
  });
});

const ENCODERS = {
  base64: encodeBase64,
  base64url: (text) => Buffer.from(text).toString('base64url'),
  hex: (text) => Buffer.from(text).toString('hex'),
  gzip: (text) => encodeBase64(gzipSync(text)),
  zlib: (text) => encodeBase64(deflateSync(text)),
  json: (text) => JSON.stringify({ data: text }),
  query: (text) => `page=1&data=${encodeURIComponent(text)}`,
};

test('recovers a payload through any stack of up to three encodings', () => {
  const encodings = fc.array(fc.constantFrom(...Object.keys(ENCODERS)), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(fc.uuid({ version: 4 }), encodings, (uuid, names) => {
      const input = names.reduce((text, name) => ENCODERS[name](text), uuid);

      const card = flattenCards(inspectInput(input)).find(({ kind }) => kind === 'uuid');

      expect(card?.fields.map(({ value }) => value)).toContain(uuid);
    }),
  );
});

test('the JSON formatter keeps every token', () => {
  const token = /"(?:[^"\\]|\\.)*"|[^\s"[\]{},:]+|\S/g;
  const rareSpellings = fc.constantFrom('1.50E+2', '-0', '9007199254740993', '"\\u00e9\\/"', '{"a":1,"a":2}');
  const whitespace = fc.constantFrom('', ' ', '\n', '\t\r\n');
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.json(), rareSpellings)), whitespace, (items, separator) => {
      const tokens = `[${items.join()}]`.match(token);

      expect(scanJson(tokens.join(separator)).prettyText.match(token)).toEqual(tokens);
    }),
  );
});
