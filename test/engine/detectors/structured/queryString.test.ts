import { EXPIRED_JWT, listChildren } from '@/test/engine/support/containers';
import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('decodes names and values', () => {
  const [card] = inspectInput('q=caf%C3%A9+au+lait&filter%5Bsize%5D=2');

  expect(getFieldValues(card)).toMatchObject({ q: 'café au lait', 'filter[size]': '2' });
});

test('replaces the URL encoding card', () => {
  expect(getTopLevelKinds('next=%2Fhome%2Fann&page=2')).toEqual(['query-string']);
});

test.each([
  ['?page=2', '1 parameter'],
  ['#state=abc&code=def', '2 parameters'],
  ['/search?q=tea&amp;page=2', '2 parameters · /search'],
  ['name=Ann Lee&city=New York', '2 parameters'],
])('summarizes %s', (input, summary) => {
  expect(findCard(input, 'query-string').summary).toBe(summary);
});

test('inspects each value', () => {
  const [card] = inspectInput(`id_token=${EXPIRED_JWT}&since=1700000000&page=2`);

  expect(listChildren(card)).toEqual([
    ['id_token', 'jwt'],
    ['since', 'unix-timestamp'],
  ]);
});

test.each(['page=2', 'URL=https://example.com/?a=1&b=2', 'YWJjZA==', 'AT&T=big', 'a=1 && b=2'])(
  'does not read %s as a query string',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('query-string');
  },
);
