import { findCard, getFieldValues, getTopLevelKinds } from '@/test/engine/support/inspect';

test.each([
  ['parentheses', '(01)09506000134352(10)AB1(21)77'],
  ['a symbology identifier', ']d2010950600013435210AB1\x1d2177'],
  ['a leading FNC1', '\x1d010950600013435210AB1\x1d2177'],
  ['a visible separator', '010950600013435210AB1<GS>2177'],
  ['a Digital Link', 'https://id.example.com/01/09506000134352/10/AB1?21=77&lang=en'],
])('splits a message with %s', (_notation, input) => {
  expect(getFieldValues(findCard(input, 'gs1'))).toEqual({
    'GTIN (01)': '09506000134352',
    'Batch (10)': 'AB1',
    'Serial number (21)': '77',
  });
});

test('places the decimal point of a weight', () => {
  const card = findCard(']C101095060001343523103001250', 'gs1');

  expect(getFieldValues(card)).toMatchObject({ 'Net weight in kg (3103)': '1.250' });
});

test('reads day 00 as the last day of the month', () => {
  const card = findCard('(01)09506000134352(17)280200', 'gs1');

  expect(getFieldValues(card)).toMatchObject({ 'Expiry (17)': '2028-02-29' });
});

test('reads a year more than 50 years ahead as last century', () => {
  const card = findCard('(01)09506000134352(11)980101', 'gs1');

  expect(getFieldValues(card)).toMatchObject({ 'Produced (11)': '1998-01-01' });
});

test('marks an expired item', () => {
  const card = findCard('(01)09506000134352(17)270111', 'gs1');

  expect(card.verdict?.message).toEqual('Expired 3 days ago');
});

test('keeps an item valid through its expiry date', () => {
  const card = findCard('(01)09506000134352(17)270115', 'gs1');

  expect(card.verdict?.message).toEqual('Expires in 12 hours');
});

test('marks a wrong check digit', () => {
  const card = findCard('(01)09506000134353(21)77', 'gs1');

  expect(card.verdict?.message).toEqual('Invalid checksum');
});

test('names a truncated element', () => {
  const card = findCard('(01)09506000134352(17)2802', 'gs1');

  expect(card.verdict?.message).toEqual('Expiry has 4 characters instead of 6');
});

test('names a date that does not exist', () => {
  const card = findCard('(01)09506000134352(17)280231', 'gs1');

  expect(card.verdict?.message).toEqual('Expiry is not a real date');
});

test('keeps the data after an unknown identifier', () => {
  const card = findCard(']d2010950600013435255XYZ', 'gs1');

  expect(getFieldValues(card)).toMatchObject({ 'Unread data': '55XYZ' });
});

test.each(['(10) apples (11) pears', '(020) 7946 0930', '01095060001343531012'])(
  'does not read %s as a GS1 message',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('gs1');
  },
);

test('keeps the URL card of a Digital Link', () => {
  expect(getTopLevelKinds('https://id.example.com/01/09506000134352')).toContain('url');
});

test.each(['https://example.com/01/09506000134353', 'https://example.com/2024/01/09506000134352'])(
  'does not read %s as a Digital Link',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('gs1');
  },
);
