import { findCard, getFieldValues, getTopLevelKinds } from '@/test/engine/support/inspect';

test('splits a KSUID into its time and random part', () => {
  const card = findCard('0ujtsYcgvSTl8PAuAdqWYSMnLOv', 'ksuid');

  expect(getFieldValues(card)).toMatchObject({
    Created: '2017-10-10T04:00:47Z',
    'Random part': 'b5a1cd34b5f99d1154fb6853345c9735',
  });
});

test('separates a type prefix', () => {
  const card = findCard('user_0ujtsYcgvSTl8PAuAdqWYSMnLOv', 'ksuid');

  expect(getFieldValues(card)).toMatchObject({ Prefix: 'user' });
});

test.each(['9ujtsYcgvSTl8PAuAdqWYSMnLOv', '0ujtsYcgvSTl8PAuAdqWYSMnLO', '2ujtsycgvstl8pauadqwysmnlov'])(
  'does not read %s as a KSUID',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('ksuid');
  },
);
