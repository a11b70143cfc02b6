import { findCard, getFieldValues, getTopLevelKinds } from '@/test/engine/support/inspect';

test.each([
  '6553f100a1b2c3d4e5f60718',
  'ObjectId("6553f100a1b2c3d4e5f60718")',
  "new ObjectId('6553F100A1B2C3D4E5F60718')",
])('reads the time in %s', (input) => {
  expect(getFieldValues(findCard(input, 'object-id')).Created).toBe('2023-11-14T22:13:20Z');
});

test('reads the counter', () => {
  const card = findCard('6553f100a1b2c3d4e5000102', 'object-id');

  expect(getFieldValues(card)).toMatchObject({ Counter: '258' });
});

test('leaves the hex of ASCII text to the hex detector', () => {
  expect(getTopLevelKinds('68656c6c6f20776f726c6421')).toEqual(['hex']);
});

test.each(['f553f100a1b2c3d4e5f60718', '6553f100a1b2c3d4e5f6071'])(
  'does not read %s as an ObjectId',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('object-id');
  },
);
