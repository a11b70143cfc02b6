import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test.each([
  ['Firefox 128 · Linux', 'Mozilla/5.0 (X11; Linux x86_64; rv:128.0) Gecko/20100101 Firefox/128.0'],
  [
    'Chrome 126 · Windows 10 or 11',
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/126.0.0.0 Safari/537.36',
  ],
  [
    'Chrome 126 · Android 9',
    'Mozilla/5.0 (Linux; Android 9; CUBOT) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/126.0.0.0 Mobile Safari/537.36',
  ],
  ['Googlebot 2.1 · Bot', 'Mozilla/5.0 (compatible; Googlebot/2.1; +http://www.google.com/bot.html)'],
  ['GPTBot 1.2 · Bot', 'Mozilla/5.0 AppleWebKit/537.36 (KHTML, like Gecko; compatible; GPTBot/1.2)'],
  ['facebookexternalhit 1.1 · Bot', 'facebookexternalhit/1.1'],
  ['curl 8.5.0 · Tool', 'curl/8.5.0'],
  ['Wget 1.21.4 · Tool', 'User-Agent: Wget/1.21.4'],
  ['Shop 3.2 · App', 'Shop/3.2 CFNetwork/1490.0.4 Darwin/23.2.0'],
])('recognizes %s', (expectedSummary, input) => {
  expect(inspectInput(input).map((card) => card.summary)).toEqual([expectedSummary]);
});

test('names the device', () => {
  const card = findCard(
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_1 like Mac OS X) AppleWebKit/605.1.15 Version/18.1 Safari/604.1',
    'user-agent',
  );

  expect(getFieldValues(card).Device).toBe('Apple iPhone');
});

test.each(['HTTP/1.1 200 OK', 'release/1.4.0', 'java/17', 'docs/1.2 (draft)'])(
  'does not read %s as a user agent',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('user-agent');
  },
);
