import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('masks all but the last four digits', () => {
  const [card] = inspectInput('4111111111111111');

  expect(card.summary).toBe('Valid checksum · Visa · ••••••••1111');
});

test.each([
  ['3782 822463 10005', 'American Express'],
  ['2223-0031-2200-3222', 'Mastercard'],
  ['6011111111111117', 'Discover'],
  ['30569309025904', 'Diners Club'],
])('reads %s as %s', (input, expected) => {
  expect(getFieldValues(findCard(input, 'payment-card')).Brand).toBe(expected);
});

test('reads a grouped card number as a card, not a phone number', () => {
  expect(getTopLevelKinds('4242 4242 4242 4242')).toEqual(['payment-card']);
});

test('lists the number as a secret in both spellings', () => {
  const card = findCard('4242 4242 4242 4242', 'payment-card');

  expect(card.secrets).toEqual(['4242424242424242', '4242 4242 4242 4242']);
});

test('marks a wrong Luhn digit', () => {
  const card = findCard('4111111111111112', 'payment-card');

  expect(card.verdict?.message).toEqual('Invalid checksum');
});

test.each(['1234 5678 9012 3456', '4006381333931', '411111111111111118'])(
  'does not read %s as a card',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('payment-card');
  },
);

test('leaves a valid GTIN-14 that also passes the Luhn test to the GTIN detector', () => {
  expect(getTopLevelKinds('30012345670078')).toEqual(['gtin']);
});

test.each(['4111.1111.1111.1111', '4111  1111 1111 1111', '4111 - 1111 - 1111 - 1111'])(
  'reads the separators in %s',
  (input) => {
    expect(getTopLevelKinds(input)).toEqual(['payment-card']);
  },
);
