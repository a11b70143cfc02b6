import fc from 'fast-check';
import { scanJson, scanJsonLines } from '@/engine/shared/json/jsonScanner';

function isAcceptedByJsonParse(text) {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

test('formats any value as JSON.stringify does with two spaces', () => {
  fc.assert(
    fc.property(fc.jsonValue({ maxDepth: 6 }), (value) => {
      expect(scanJson(JSON.stringify(value)).prettyText).toBe(JSON.stringify(value, null, 2));
    }),
  );
});

test('accepts the same texts as JSON.parse after one character is replaced', () => {
  const replacement = fc.constantFrom('', ...'{}[],:"\\0-+.e x\n');
  fc.assert(
    fc.property(fc.json({ maxDepth: 3 }), fc.nat(), replacement, (json, position, character) => {
      const index = position % json.length;
      const text = json.slice(0, index) + character + json.slice(index + 1);

      expect(scanJson(text).error === null).toBe(isAcceptedByJsonParse(text));
    }),
    { numRuns: 2000 },
  );
});

test('keeps number spelling, escapes and duplicate keys', () => {
  const { prettyText } = scanJson('{"a":1.50E+2,"a":"\\u00e9"}');

  expect(prettyText).toBe('{\n  "a": 1.50E+2,\n  "a": "\\u00e9"\n}');
});

test('gives the exact text of each root member', () => {
  const { members } = scanJson('{"id": 9007199254740993 , "tags": [1, 2], "name": "a\\n"}');

  expect(members).toEqual([
    { key: 'id', type: 'number', text: '9007199254740993', value: '9007199254740993' },
    { key: 'tags', type: 'array', text: '[1, 2]', value: '[1, 2]' },
    { key: 'name', type: 'string', text: '"a\\n"', value: 'a\n' },
  ]);
});

test('gives the path of each string and number', () => {
  const { leaves } = scanJson('{"a":[{"b":"x"},2],"c":true}');

  expect(leaves.map(({ path }) => path)).toEqual(['a[0].b', 'a[1]']);
});

test('prints 50,000 levels of nesting in linear space', () => {
  const text = '['.repeat(50_000) + ']'.repeat(50_000);

  expect(scanJson(text).prettyText.length).toBeLessThan(text.length * 1.1);
});

test('stops at 100,000 levels of nesting', () => {
  expect(scanJson('['.repeat(100_001)).error).toMatchObject({ offset: 100_000, cause: 'Nested too deeply' });
});

test('starts each JSON Lines path with the record index', () => {
  const { leaves } = scanJsonLines('{"a":1}\n{"a":2}');

  expect(leaves.map(({ path }) => path)).toEqual(['[0].a', '[1].a']);
});
