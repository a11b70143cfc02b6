import { findCard } from '@/test/engine/support/inspect';

test.each([
  ['xn--exmple-4nf.com', 'Looks like example.com, but mixes Cyrillic and Latin letters'],
  ['example.c\u043em', 'Looks like example.com, but mixes Cyrillic and Latin letters'],
  ['sh\u03bfp.example.com', 'Looks like shop.example.com, but mixes Greek and Latin letters'],
  ['xn--80ak6aa92e.com', 'Looks like apple.com, but is written in Cyrillic letters'],
  ['ex\u0251mple.com', 'Looks like example.com, but uses look-alike letters'],
  ['shop\u0436.com', 'This name mixes Cyrillic and Latin letters'],
  ['www.paypa1.com', 'Looks like paypal.com, but is spelt differently'],
  ['\u1ea1pple.co.uk', 'Looks like apple.co.uk, but is spelt differently'],
])('warns about %s', (input, message) => {
  expect(findCard(input, 'domain').notices).toEqual([{ severity: 'warning', message }]);
});

test.each([
  'bücher.de',
  'straße.de',
  'kırmızı.com',
  'blåbær.no',
  'москва.com',
  'оса.рф',
  'оса.com.ua',
  'ελλάδα.gr',
  'abc日本語.jp',
  'paypal.com',
  'modern1.com',
])('does not warn about %s', (input) => {
  expect(findCard(input, 'domain').notices).toEqual([]);
});
