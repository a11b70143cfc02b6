import { findCard, getFieldValues, getTopLevelKinds } from '@/test/engine/support/inspect';

test.each([
  'Can you send the slides?',
  'getUserById',
  'report.pdf',
  '明日の朝は駅で会いましょう。',
  'milk\neggs\nbread',
])('gives only Plain text for %j', (input) => {
  expect(getTopLevelKinds(input)).toEqual(['plain-text']);
});

test('counts an emoji as one character', () => {
  expect(getFieldValues(findCard('Hi 🎉', 'plain-text'))).toMatchObject({
    Length: '4 characters',
    'Size in UTF-8': '7 bytes',
  });
});

test('lists the character classes', () => {
  expect(getFieldValues(findCard('Room 4!', 'plain-text'))['Character classes']).toBe(
    'lower case, upper case, digits, symbols, white space',
  );
});

test('gives two bits of entropy for four different characters', () => {
  expect(getFieldValues(findCard('word', 'plain-text')).Entropy).toBe('2.00 bits per character');
});
