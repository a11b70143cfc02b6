import { describeQueryParameters, parseQueryParameters } from '@/engine/shared/members/queryParameters';

function parsePairs(query) {
  return parseQueryParameters(query).map(({ name, value }) => [name, value]);
}

test('keeps order, repeated names and flags', () => {
  expect(parsePairs('?a=1&flag&a=2=3')).toEqual([
    ['a', '1'],
    ['flag', ''],
    ['a', '2=3'],
  ]);
});

test('reads + as a space and %2B as a plus', () => {
  expect(parsePairs('q=one+two%2Bthree')).toEqual([['q', 'one two+three']]);
});

test('keeps an unescaped + in Base64', () => {
  expect(parsePairs('data=PHA+SGk8L3A+Cg%3D%3D')).toEqual([['data', 'PHA+SGk8L3A+Cg==']]);
});

test('reads + between camel-case words as a space', () => {
  expect(parsePairs('q=new+iPhone+for+McDonald')).toEqual([['q', 'new iPhone for McDonald']]);
});

test('lists the encoded spelling of a secret', () => {
  expect(describeQueryParameters(parseQueryParameters('password=p%40ss')).secrets).toEqual(['p%40ss']);
});

test('reports a cut after 100 fields', () => {
  const { notices } = describeQueryParameters(parseQueryParameters('a=1&'.repeat(150)));

  expect(notices).toEqual([{ severity: 'warning', message: 'Lists the first 100 of 150 parameters' }]);
});
