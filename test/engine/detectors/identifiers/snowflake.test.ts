import { findCard, getFieldValues, getTopLevelKinds } from '@/test/engine/support/inspect';

test('splits a Discord ID', () => {
  const card = findCard('175928847299117063', 'snowflake');

  expect(getFieldValues(card)).toMatchObject({
    'Created, if from Discord': '2016-04-30T11:18:25.796Z',
    'Worker or data centre': '1',
    Process: '0',
    Sequence: '7',
  });
});

test('omits an epoch that gives a future time', () => {
  const card = findCard('1700000000123456789', 'snowflake');

  expect(card.summary).toEqual('Twitter: 8 Sep 2023');
});

test('shows both readings of digits that are also a time in nanoseconds', () => {
  expect(getTopLevelKinds('1700000000123456789')).toEqual(['unix-timestamp', 'snowflake']);
});

test.each(['9223372036854775807', '1234567890123456'])('does not read %s as a Snowflake ID', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('snowflake');
});

test('reads a Discord mention with the Discord epoch only', () => {
  const card = findCard('<@175928847299117063>', 'snowflake');

  expect(card.summary).toBe('Discord: 30 Apr 2016');
});

test('leaves a rounded clock reading to the time detectors', () => {
  expect(getTopLevelKinds('133444736000000000')).toEqual(['filetime']);
});
