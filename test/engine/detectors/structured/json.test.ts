import { encodeBase64 } from '@/test/engine/support/base64';
import { EXPIRED_JWT, listChildren, UUID } from '@/test/engine/support/containers';
import { getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('summarizes a valid object', () => {
  const [card] = inspectInput('{"a":1,"b":2,"c":3}');

  expect(card.summary).toBe('Valid · object with 3 keys');
});

test('gives the formatted text as content', () => {
  const [card] = inspectInput('{"a":[1]}');

  expect(card.fields).toMatchObject([
    { value: '{\n  "a": [\n    1\n  ]\n}', format: 'json', isContent: true },
  ]);
});

test('keeps every digit of an unsigned 64-bit integer', () => {
  const [card] = inspectInput('{"offset":18446744073709551615}');

  expect(getFieldValues(card).Formatted).toContain('18446744073709551615');
});

test('names the path of each recognized value', () => {
  const [card] = inspectInput(`{"users":[{"id":"${UUID}","name":"Ann"}],"created":1700000000}`);

  expect(listChildren(card)).toEqual([
    ['users[0].id', 'uuid'],
    ['created', 'unix-timestamp'],
  ]);
});

test('does not read an identifier or a size as a time', () => {
  const [card] = inspectInput('{"userId":1700000000,"limit":1073741824}');

  expect(card.children).toEqual([]);
});

test('reads JSON Lines', () => {
  const [card] = inspectInput('{"a":1}\n{"a":2}\n{"a":3}');

  expect(card.summary).toBe('Valid · JSON Lines with 3 records');
});

test('names the line and column of a fault', () => {
  const [card] = inspectInput('{\n  "a": 1\n  "b": 2\n}');

  expect(card.summary).toBe('Invalid at line 3, column 3 · Missing comma');
});

test.each([
  ['{“a”: 1}', 'Smart quotes instead of straight double quotes'],
  ["{'a': 1}", 'Single quotes instead of double quotes'],
  ['{"a": 1,}', 'Trailing comma'],
  ['[{"a": 1},]', 'Trailing comma'],
  ['{"a": 1 // one\n}', 'Comments are not allowed'],
  ['{"a": [1', 'Cut short: a closing bracket is missing'],
  ['{"a": "b', 'Cut short: a closing quote is missing'],
  ['{"a": "\\q"}', 'Invalid escape in a string'],
  ['{"a": 012}', 'Invalid number'],
  ['{"a": [1}', 'Mismatched bracket'],
  ['{a: 1}', 'Expected a key in double quotes'],
  ['{"a":1}{"b":2}', 'Extra text after the end'],
])('explains the fault in %s', (input, cause) => {
  expect(inspectInput(input)[0].headline).toBe(cause);
});

test('shows the values on both sides of a fault', () => {
  const [card] = inspectInput(`{"id":"${UUID}" "ip":"8.8.8.8"}`);

  expect(listChildren(card)).toEqual([
    ['id', 'uuid'],
    ['ip', 'ipv4'],
  ]);
});

test('marks a secret that the fault interrupts', () => {
  expect(inspectInput('{"password":"hunter2x')[0].secrets).toContain('hunter2x');
});

test('marks the escaped spelling of a secret', () => {
  expect(inspectInput('{"password":"ab\\/cd"}')[0].secrets).toContain('ab\\/cd');
});

test('marks a secret that is named by a sibling key', () => {
  expect(inspectInput('[{"name":"DB_PASSWORD","value":"hunter2"}]')[0].secrets).toEqual(['hunter2']);
});

test('opens the data of a Kubernetes Secret in a list', () => {
  const secret = { data: { user: encodeBase64('root') }, kind: 'Secret', type: 'kubernetes.io/basic-auth' };

  const [card] = inspectInput(JSON.stringify({ items: [secret] }));

  expect(card.children).toMatchObject([{ origin: 'items[0].data.user', headline: 'root' }]);
});

test('finds a token after more values than the engine reads', () => {
  const items = Array.from({ length: 2000 }, (_, index) => `item-${index}`);

  const [card] = inspectInput(JSON.stringify({ items, last: EXPIRED_JWT }));

  expect(listChildren(card)).toEqual([['last', 'jwt']]);
});

test.each(['{"a":1};', '{\n\u00a0"a": 1\n}'])('ignores the pasting noise in %j', (input) => {
  expect(inspectInput(input)[0].summary).toBe('Valid · object with 1 key');
});

test.each(['true', '42', '"text"', '[1.2.3.4]', '[INFO] started', '{name}', '{{ user }}'])(
  'does not read %s as JSON',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('json');
  },
);

describe('a JSON Web Key inside a document', () => {
  const document = '{"key":{"kty":"oct","k":"AAECAwQFBgcICQoLDA0ODw"}}';

  test('is one member', () => {
    expect(inspectInput(document)[0].children).toMatchObject([{ origin: 'key', kind: 'jwk' }]);
  });

  test('has its private material masked', () => {
    expect(inspectInput(document)[0].secrets).toContain('AAECAwQFBgcICQoLDA0ODw');
  });
});

test('marks each element of a list of passwords as a secret', () => {
  expect(inspectInput('{"passwords":["hunter2x","hunter3y"]}')[0].secrets).toEqual(['hunter2x', 'hunter3y']);
});

test('leaves JSON with soft line breaks to quoted-printable', () => {
  expect(getTopLevelKinds('{"greeting":"Gr=C3=BC=C3=9Fe aus dem sch=C3=B6nen=\n M=C3=BCnchen"}')).toEqual([
    'quoted-printable',
  ]);
});
