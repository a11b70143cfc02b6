import { findCard, getFieldValues, getTopLevelKinds } from '@/test/engine/support/inspect';

test.each([
  ['133444736000000000', 'FILETIME'],
  ['0x01DA1747C66D0000', 'FILETIME'],
  ['01DA1747:C66D0000', 'FILETIME'],
  ['638355968000000000', '.NET ticks'],
  ['13344473600000000', 'WebKit time'],
])('reads %s as %s', (input, format) => {
  expect(getFieldValues(findCard(input, 'filetime'))).toMatchObject({
    Time: '2023-11-14T22:13:20Z',
    Format: format,
  });
});

test('keeps all seven decimals of a FILETIME', () => {
  const card = findCard('133444736001234567', 'filetime');

  expect(getFieldValues(card)).toMatchObject({ 'Full precision': '2023-11-14T22:13:20.1234567Z' });
});

test.each(['199444736000000000', '1334447360000000'])('does not read %s as a tick count', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('filetime');
});
