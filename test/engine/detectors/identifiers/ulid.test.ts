import { findCard, getFieldValues, getTopLevelKinds } from '@/test/engine/support/inspect';

test.each(['01ARZ3NDEKTSV4RRFFQ69G5FAV', '01arz3ndektsv4rrffq69g5fav', 'user_01ARZ3NDEKTSV4RRFFQ69G5FAV'])(
  'reads the time in %s',
  (input) => {
    expect(getFieldValues(findCard(input, 'ulid')).Created).toBe('2016-07-30T23:54:10.259Z');
  },
);

test('converts a ULID to a UUID', () => {
  const card = findCard('01ARZ3NDEKTSV4RRFFQ69G5FAV', 'ulid');

  expect(getFieldValues(card)).toMatchObject({ 'As UUID': '01563e3a-b5d3-d676-4c61-efb99302bd5b' });
});

test.each(['01ZRZ3NDEKTSV4RRFFQ69G5FAV', '01ARZ3NDEKTSV4RRFFQ69G5FAU', '01ARZ3NDEKTSV4RRFFQ69G5FA'])(
  'does not read %s as a ULID',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('ulid');
  },
);
