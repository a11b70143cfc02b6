import { generateKeyPairSync } from 'node:crypto';
import { encodeBase64 } from '@/test/engine/support/base64';
import { EXPIRED_JWT, listChildren, UUID } from '@/test/engine/support/containers';
import { findCard, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

function findValues(text) {
  return listChildren(findCard(text, 'embedded-values'));
}

function findUrl(text) {
  return findCard(text, 'url').lookups.find(({ action }) => action === 'httpFetch')?.target;
}

test('reads each part of an access log line', () => {
  const line = `8.8.8.8 - - [12/Jan/2027:10:00:00 +0000] "GET /orders/${UUID} HTTP/1.1" 200 512 "https://example.com/" "Mozilla/5.0 (X11; Linux x86_64; rv:120.0) Gecko/20100101 Firefox/120.0"`;

  expect(findValues(line)).toEqual([
    [null, 'ipv4'],
    [null, 'http-date'],
    ['GET', 'uuid'],
    ['referrer', 'url'],
    [null, 'user-agent'],
  ]);
});

test('decodes an escaped parameter of a logged request', () => {
  const [card] = inspectInput('rejected "GET /search?q=%3Cb%3Ebold%3C HTTP/1.1" 400');

  expect(card.children).toMatchObject([{ origin: 'q', headline: '<b>bold<' }]);
});

test('counts distinct values in the headline', () => {
  expect(inspectInput('8.8.8.8\n1.1.1.1\n8.8.8.8')[0].summary).toBe('2 values found in 3 lines');
});

test('merges repeats under the line of the first', () => {
  const [card] = inspectInput('started\nfrom 8.8.8.8\nagain from 8.8.8.8');

  expect(card.children).toMatchObject([{ origin: 'line 2', occurrenceCount: 2 }]);
});

test('gives the text as content', () => {
  expect(inspectInput('ping 8.8.8.8')[0].fields).toMatchObject([{ value: 'ping 8.8.8.8', isContent: true }]);
});

test.each([
  ['refused client=8.8.8.8 twice', 'client'],
  ['Client address: 8.8.8.8', 'Client address'],
  ['"client": "8.8.8.8",', 'client'],
  ['dig --server 8.8.8.8', '--server'],
  ['[the guide](https://example.com/guide)', 'the guide'],
  ['sent GET /lookup?address=8.8.8.8 twice', 'address'],
])('names the origin in %s', (text, origin) => {
  expect(findCard(text, 'embedded-values').children[0].origin).toBe(origin);
});

test.each([
  ['pay DE89 3704 0044 0532 0130 00 by Friday', 'iban'],
  ['card 4111 1111 1111 1111, thanks', 'payment-card'],
  ['call +44 20 7946 0958 today', 'phone-number'],
  ['meet at 48.8584, 2.2945 later', 'coordinates'],
  ['sent Tue, 12 Jan 2027 10:00:00 +0100 by Ann', 'http-date'],
  ['2027-01-12 10:00:00,123 INFO started', 'iso-date'],
  ['received {"a": [1, 2]} from the queue', 'json'],
  ['blocked evil[.]example[.]com today', 'defanged-ioc'],
  [`sent Basic ${encodeBase64('ann:hunter2')} twice`, 'basic-auth'],
  [`req-${UUID}`, 'uuid'],
  ['ssh root@10.0.0.5', 'ipv4'],
  ['listening on ::1 now', 'ipv6'],
  [`**${EXPIRED_JWT}**`, 'jwt'],
  ['timeout: PT90S', 'iso-duration'],
  ["cron: '5 4 * * sun'", 'cron'],
  ['committed Mon Jan 4 09:12:44 2027 +0100 by Ann', 'http-date'],
  ['valid until Apr  4 23:59:59 2027 GMT only', 'http-date'],
  ['TXT "v=spf1 ip4:8.8.8.8 -all" cached', 'spf'],
  ['SERVER: 1.1.1.1#53', 'ipv4'],
  ['fetched \x1b[4mhttps://example.com/a\x1b[0m twice', 'url'],
])('finds the one value in "%s"', (text, kind) => {
  expect(findValues(text).map(([, childKind]) => childKind)).toEqual([kind]);
});

test('finds a PEM block that starts within a sentence', () => {
  const pem = generateKeyPairSync('ed25519').publicKey.export({ type: 'spki', format: 'pem' });

  expect(findValues(`Here is my key ${pem}Thanks`)).toEqual([['line 1', 'public-key']]);
});

test('finds the alternative names that OpenSSL prints', () => {
  expect(findValues('DNS:*.example.com, DNS:example.com, IP Address:10.0.0.1')).toEqual([
    ['DNS', 'wildcard-host'],
    ['DNS', 'domain'],
    ['IP Address', 'ipv4'],
  ]);
});

test('finds the host and the address in a Java socket address', () => {
  expect(findValues('connect to db.example.com/10.0.0.4:5432 failed')).toEqual([
    [null, 'domain'],
    [null, 'host-port'],
  ]);
});

test('keeps the time of day of an nginx error line', () => {
  expect(findCard('2026/12/01 10:15:00 [error] refused', 'iso-date').headline).toBe('1 Dec 2026, 10:15 UTC');
});

test('puts the times of later log lines after the other values', () => {
  const log = '2027-01-12T10:00:00Z started\n2027-01-12T10:00:01Z blocked 8.8.8.8';

  expect(findValues(log)).toEqual([
    ['line 1', 'iso-date'],
    ['line 2', 'ipv4'],
    ['line 2', 'iso-date'],
  ]);
});

test('counts secrets in the headline when there is no other value', () => {
  expect(inspectInput('password: hunter2hunter2')[0].summary).toBe('1 secret found in the text');
});

test('gives no card to a secret member that holds no other value', () => {
  expect(inspectInput('{"password":"correct-horse-7"}')[0].children).toEqual([]);
});

test('finds both ends of an address range', () => {
  expect(findValues('allow 10.0.0.1-10.0.0.9')).toHaveLength(2);
});

test.each([
  ['(see https://example.com/a).', 'https://example.com/a'],
  ['see https://example.com/Go_(game), please', 'https://example.com/Go_(game)'],
  ["fetch('https://example.com/a',{method:'POST'})", 'https://example.com/a'],
  ['访问https://example.com/a。谢谢', 'https://example.com/a'],
])('ends the URL in %s', (text, url) => {
  expect(findUrl(text)).toBe(url);
});

test.each(['-EncodedCommand', '-enc', '-e', '-ec', '/enc'])('decodes the PowerShell option %s', (option) => {
  const [card] = inspectInput(`powershell -nop ${option} ${encodeBase64(Buffer.from('dir', 'utf16le'))}`);

  expect(card.children).toMatchObject([{ origin: option, headline: 'dir' }]);
});

test('marks a labeled password as a secret', () => {
  expect(inspectInput('login password=hunter from 8.8.8.8')[0].secrets).toEqual(['hunter']);
});

test('does not mark a word after "token:" as a secret', () => {
  expect(inspectInput('invalid token: expired for 8.8.8.8')[0].secrets).toEqual([]);
});

test('puts a token first when a log has more values than the engine reads', () => {
  const lines = Array.from({ length: 1000 }, (_, index) => `seen 10.0.${index >> 8}.${index & 255}`);

  expect(findValues(`${lines.join('\n')}\nsent ${EXPIRED_JWT}`)[0]).toEqual(['line 1001', 'jwt']);
});

test.each([
  'Meet at 10:30 in room 4.2',
  'See main.py and utils.rs for details',
  'Fixed in #123456',
  'Invoice 2024-0042 for 1,299.00',
  'Basic training starts next week',
  'at com.example.app.Main.run(Main.java:42)',
])('leaves "%s" as plain text', (text) => {
  expect(getTopLevelKinds(text)).toEqual(['plain-text']);
});
