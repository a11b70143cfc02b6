import { getDecodedText, findNoticeMessages } from '@/test/engine/support/decodedOutput';
import { getTopLevelKinds } from '@/test/engine/support/inspect';

test.each([
  ['the B encoding', '=?UTF-8?B?Y2Fmw6k=?=', 'café'],
  ['the Q encoding', '=?iso-8859-1?q?caf=E9_noir?=', 'café noir'],
  ['a whole header', 'Subject: Re: =?utf-8?q?caf=C3=A9?= today', 'Subject: Re: café today'],
  ['a character split between folded words', '=?utf-8?q?caf=C3?=\r\n =?utf-8?q?=A9?=', 'café'],
  [
    'adjacent ISO-2022-JP words',
    '=?ISO-2022-JP?B?GyRCRWw1fhsoQg==?= =?ISO-2022-JP?B?GyRCMVgbKEI=?=',
    '東京駅',
  ],
])('decodes %s', (_form, input, expected) => {
  expect(getDecodedText(input, 'mime-word')).toBe(expected);
});

test('warns about an unknown character set', () => {
  expect(findNoticeMessages('=?x-unknown?q?abc?=', 'mime-word')).toEqual([
    'A word is damaged or uses an unknown character set, and is left encoded',
  ]);
});

test.each(['=?utf-8?x?abc?=', 'is a =? b'])('does not read %j as a MIME word', (input) => {
  expect(getTopLevelKinds(input)).not.toContain('mime-word');
});

test('decodes the header of a message above 128 KB', () => {
  const message = `Subject: =?utf-8?q?caf=C3=A9?=\n\n${'Long body. '.repeat(13_000)}`;

  expect(getDecodedText(message, 'mime-word')).toMatch(/^Subject: café/);
});

test('warns about words after the first 128 KB', () => {
  expect(findNoticeMessages('=?utf-8?q?word?= '.repeat(8000), 'mime-word')).toEqual([
    'Only the words in the first 128 KB were decoded',
  ]);
});

test('decodes a word far above the 75 characters that RFC 2047 allows', () => {
  const text = 'long '.repeat(2000);

  expect(getDecodedText(`=?utf-8?q?${text.replaceAll(' ', '_')}?=`, 'mime-word')).toBe(text);
});
