import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('names the version of a UUID', () => {
  const [card] = inspectInput('919108f7-52d1-4320-9bac-f847db4148a8');

  expect(card.summary).toBe('Version 4 · random');
});

test.each([
  'C232AB00-9414-11EC-B3C8-9F6BDECED846',
  '1EC9414C-232A-6B00-B3C8-9F6BDECED846',
  '017F22E2-79B0-7CC3-98C4-DC0C0C07398F',
])('reads the time in the RFC 9562 example %s', (input) => {
  expect(getFieldValues(findCard(input, 'uuid')).Created).toBe('2022-02-22T19:22:22Z');
});

test('shows the MAC address in a version 1 UUID', () => {
  const card = findCard('c232ab00-9414-11ec-b3c8-001b638445e6', 'uuid');

  expect(getFieldValues(card)).toMatchObject({ 'Node (MAC address)': '00:1b:63:84:45:e6' });
});

test('labels a node with the multicast bit as random', () => {
  const card = findCard('c232ab00-9414-11ec-b3c8-9f6bdeced846', 'uuid');

  expect(getFieldValues(card)).toMatchObject({ 'Node (random)': '9f:6b:de:ce:d8:46' });
});

test.each([
  '{919108F7-52D1-4320-9BAC-F847DB4148A8}',
  'urn:uuid:919108f7-52d1-4320-9bac-f847db4148a8',
  "UUID('919108f7-52d1-4320-9bac-f847db4148a8')",
  '919108f752d143209bacf847db4148a8',
])('reads the notation %s', (input) => {
  expect(getFieldValues(findCard(input, 'uuid')).UUID).toBe('919108f7-52d1-4320-9bac-f847db4148a8');
});

test('names the nil UUID', () => {
  const [card] = inspectInput('00000000-0000-0000-0000-000000000000');

  expect(card.summary).toBe('Nil · all bits are zero');
});

test('reads no version from another variant', () => {
  const [card] = inspectInput('00000000-0000-1000-C000-000000000046');

  expect(card.summary).toBe('Microsoft variant');
});

test.each([
  '919108f7-52d1-4320-9bac-f847db4148a',
  '919108f7-52d1-4320-9bac-f847db4148ag',
  'd41d8cd98f00b204e9800998ecf8427e',
])('does not read %s as a UUID', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('uuid');
});
