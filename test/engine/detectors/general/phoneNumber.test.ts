import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('names the country of a number', () => {
  const [card] = inspectInput('+442079460930');

  expect(card.summary).toBe('🇬🇧 United Kingdom · +44 20 7946 0930');
});

test.each([
  '+44 (0)20 7946 0930',
  '(+44) 20 7946 0930',
  '0044 20 7946 0930',
  'tel:+44-20-7946-0930',
  '+44.2079460930',
])('reads the notation %s', (input) => {
  expect(getFieldValues(findCard(input, 'phone-number'))['E.164']).toBe('+442079460930');
});

test('reads the North American notation without a calling code', () => {
  const card = findCard('(415) 555-0132', 'phone-number');

  expect(getFieldValues(card)).toMatchObject({ 'E.164': '+14155550132' });
});

test('separates an extension', () => {
  const card = findCard('+1 202 555 0143 ext. 12', 'phone-number');

  expect(getFieldValues(card)).toMatchObject({ Extension: '12' });
});

test('warns about a number outside the known ranges', () => {
  const card = findCard('+447700900123', 'phone-number');

  expect(card.notices).toEqual([{ severity: 'warning', message: 'Not in a known range of numbers' }]);
});

test.each(['+12', '+48.858400', '+4420', '2079460930'])('does not read %s as a phone number', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('phone-number');
});
