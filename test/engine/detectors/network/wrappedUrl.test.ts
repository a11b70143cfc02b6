import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

const DESTINATION = 'https://example.org/a+b?c=1';
const ENCODED_DESTINATION = encodeURIComponent(DESTINATION);

function wrapInSafeLinks(url) {
  return `https://nam12.safelinks.protection.outlook.com/?url=${encodeURIComponent(url)}&data=05%7C02%7Cpat%40example.com%7C0`;
}

test.each([
  ['Microsoft Safe Links', wrapInSafeLinks(DESTINATION)],
  ['Google', `https://www.google.co.uk/url?q=&url=${ENCODED_DESTINATION}`],
  ['Google AMP', 'https://www.google.com/amp/s/example.org/a+b?c=1'],
  ['Facebook', `https://l.facebook.com/l.php?u=${ENCODED_DESTINATION}&h=AT0`],
  ['Bing', `https://www.bing.com/ck/a?!&&u=a1${Buffer.from(DESTINATION).toString('base64url')}`],
  ['Cisco Secure Email', `https://secure-web.cisco.com/1abc/${ENCODED_DESTINATION}`],
  ['Proofpoint', `https://urldefense.proofpoint.com/v1/url?u=${ENCODED_DESTINATION}&k=a`],
  ['Proofpoint', 'https://urldefense.proofpoint.com/v2/url?u=https-3A__example.org_a-2Bb-3Fc-3D1&d=a'],
  ['Proofpoint', 'https://urldefense.com/v3/__https://example.org/a*b?c=1__;Kw!!a!b$'],
])('shows the destination behind %s in %s', (service, input) => {
  expect(inspectInput(input)[0].summary).toBe(`${DESTINATION} · via ${service}`);
});

test('counts a Proofpoint run in UTF-8 bytes', () => {
  const replacements = Buffer.from('éé#').toString('base64url');

  expect(
    inspectInput(`https://urldefense.com/v3/__https://example.org/**Ca*b__;${replacements}!!a!b$`)[0]
      .headline,
  ).toBe('https://example.org/ééa#b');
});

test('replaces the URL card and nests the destination', () => {
  expect(inspectInput(wrapInSafeLinks(DESTINATION))).toMatchObject([
    { kind: 'wrapped-url', children: [{ kind: 'url' }] },
  ]);
});

test('shows the final destination of a link that was wrapped twice', () => {
  expect(
    inspectInput(wrapInSafeLinks(`https://www.google.com/url?q=${ENCODED_DESTINATION}`))[0].headline,
  ).toBe(DESTINATION);
});

test('warns about a look-alike destination', () => {
  expect(findCard(wrapInSafeLinks('https://xn--exmple-4nf.com/'), 'domain').notices[0].message).toContain(
    'Looks like example.com',
  );
});

test('names the mailbox that received a Safe Link', () => {
  expect(getFieldValues(inspectInput(wrapInSafeLinks(DESTINATION))[0])['Sent to']).toBe('pat@example.com');
});

test.each([
  `https://www.google.com.example.net/url?q=${ENCODED_DESTINATION}`,
  `https://www.google.com/search?q=${ENCODED_DESTINATION}`,
  'https://www.google.com/url?q=hello',
])('reads %s as an ordinary URL', (input) => {
  expect(getTopLevelKinds(input)[0]).toBe('url');
});

test.each([
  'www.google.com.cm/url?q=',
  'google.co.io/url?q=',
  'google.tk/url?q=',
  'www.google.com@example.net/url?q=',
  'safelinks.protection.outlook.com.example.net/?url=',
  'example.net/l.facebook.com/l.php?u=',
])('does not unwrap %s, whose host is not the service', (prefix) => {
  expect(getTopLevelKinds(`https://${prefix}${ENCODED_DESTINATION}`)[0]).toBe('url');
});

test('does not choose between two destinations', () => {
  const input = `https://www.google.com/url?q=https://example.net/&url=${ENCODED_DESTINATION}`;

  expect(getTopLevelKinds(input)[0]).toBe('url');
});

test('ignores a search term beside the destination', () => {
  expect(inspectInput(`https://www.google.com/url?q=shoes&url=${ENCODED_DESTINATION}`)[0].headline).toBe(
    DESTINATION,
  );
});

test.each([
  ['https://example.com@example.net/login', 'https://example.net/login'],
  ['https://ex\u0430mple.com/', 'https://xn--exmple-4nf.com/'],
])('shows the real host of %s in the headline', (destination, expectedHeadline) => {
  expect(inspectInput(wrapInSafeLinks(destination))[0].headline).toBe(expectedHeadline);
});
