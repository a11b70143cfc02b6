import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('summarizes a position with its hemispheres', () => {
  const [card] = inspectInput('-33.8568, 151.2153');

  expect(card.summary).toBe('33.8568° S, 151.2153° E');
});

test.each([
  '40.5125 -79.2625',
  '40,5125; -79,2625',
  '40°30\'45"N 79°15\'45"W',
  '40° 30′ 45″ N, 79° 15′ 45″ W',
  "N 40° 30.75' W 079° 15.75'",
  '79.2625W 40.5125N',
  '40:30:45N 79:15:45W',
  '40°30\'45", -79°15\'45"',
  '40 deg 30\' 45.00" N, 79 deg 15\' 45.00" W',
  'geo:40.5125,-79.2625',
  'geo:0,0?q=40.5125,-79.2625(Home)',
  '+40.5125-079.2625/',
  'POINT(-79.2625 40.5125)',
  'lat: 40.5125, lng: -79.2625',
  '@40.5125,-79.2625,17z',
])('reads the notation %s', (input) => {
  expect(getFieldValues(findCard(input, 'coordinates'))['Decimal degrees']).toBe('40.5125, -79.2625');
});

test('converts to degrees, minutes and seconds', () => {
  const card = findCard('40.5125, -79.2625', 'coordinates');

  expect(getFieldValues(card)).toMatchObject({ 'Degrees, minutes, seconds': '40°30\'45"N 79°15\'45"W' });
});

test('carries rounded seconds into the degrees', () => {
  const card = findCard('9.999999, 100.0000', 'coordinates');

  expect(getFieldValues(card)).toMatchObject({ 'Degrees, minutes, seconds': '10°0\'0"N 100°0\'0"E' });
});

test('reads the altitude and uncertainty of a geo URI', () => {
  const card = findCard('geo:48.2,16.3,183;u=40', 'coordinates');

  expect(getFieldValues(card)).toMatchObject({ Altitude: '183 m', Uncertainty: '40 m' });
});

test('decodes the place in a geo URI', () => {
  const card = findCard('geo:0,0?q=Main+Street%2C+Cork', 'coordinates');

  expect(getFieldValues(card)).toMatchObject({ Place: 'Main Street, Cork' });
});

test('names the axis that is out of range in a geo URI', () => {
  const [card] = inspectInput('geo:95,10');

  expect(card.summary).toBe('Out of range · Latitude must be between −90 and 90');
});

test('omits a pair with few decimals inside a container', () => {
  const [card] = inspectInput('{"sizes":"1.5, 2.5"}');

  expect(card.children).toEqual([]);
});

test.each([
  '91.0001, 10.0001',
  '10.0001, 181.0001',
  '12, 34',
  '5N 3E',
  '1,299.00',
  "40°75'N 79°15'W",
  '40.5N 41.5S',
])('does not read %s as coordinates', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('coordinates');
});

test('gives no position for a geo URI that only searches for a place', () => {
  const [card] = inspectInput('geo:0,0?q=Main+Street');

  expect(card.summary).toBe('Main Street · place search');
});
