import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('converts a hex color', () => {
  const card = findCard('#FF6B35', 'color');

  expect(getFieldValues(card)).toMatchObject({
    Hex: '#ff6b35',
    RGB: 'rgb(255, 107, 53)',
    HSL: 'hsl(16, 100%, 60%)',
    'Closest name': 'tomato',
  });
});

test('previews a swatch with its contrast ratios', () => {
  const card = findCard('#000000', 'color');

  expect(card.preview).toEqual({
    type: 'color',
    hex: '#000000',
    contrastWithBlack: 1,
    contrastWithWhite: 21,
  });
});

test.each([
  '#f00',
  'rgb(255, 0, 0)',
  'RGB(100%,0%,0%)',
  'rgb(255 0 0)',
  'hsl(0deg 100% 50%)',
  'hwb(0 0% 0%)',
  'oklch(62.8% 0.2577 29.23)',
])('reads the notation %s', (input) => {
  expect(getFieldValues(findCard(input, 'color')).Hex).toBe('#ff0000');
});

test.each([
  ['#ff6b3581', '#ff6b3581'],
  ['#f008', '#ff000088'],
])('keeps the alpha byte of %s', (input, expected) => {
  expect(getFieldValues(findCard(input, 'color')).Hex).toBe(expected);
});

test('names an exact CSS color and its opacity', () => {
  const [card] = inspectInput('rgba(255, 0, 0, 0.5)');

  expect(card.summary).toBe('#FF000080 · red · 50% opaque');
});

test('warns about a channel above 255', () => {
  const card = findCard('rgb(300, 0, 0)', 'color');

  expect(card.notices).toEqual([{ severity: 'warning', message: 'A channel above 255 was read as 255' }]);
});

test('omits an issue number inside a container', () => {
  const [card] = inspectInput('{"closes":"#1234"}');

  expect(card.children).toEqual([]);
});

test.each(['#12345', '#release', 'ffffff', 'rgb(a, b, c)', 'red'])('does not read %s as a color', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('color');
});

test('previews a translucent color with its alpha', () => {
  expect(findCard('#f008', 'color').preview).toMatchObject({ hex: '#ff000088' });
});

test('composites a translucent color over the background before measuring contrast', () => {
  const card = findCard('rgba(0, 0, 0, 0.6)', 'color');

  expect(getFieldValues(card)).toMatchObject({ 'Contrast with white': '5.74:1' });
});

test('says that a color outside sRGB was approximated', () => {
  expect(findCard('oklch(70% 0.4 150)', 'color').details).toContain('nearest in sRGB');
});
