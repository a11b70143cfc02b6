import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('summarizes a URL by host, scheme and parameter count', () => {
  expect(inspectInput('https://example.com/a?b=1&c=2')[0].summary).toBe('example.com · https · 2 parameters');
});

test('shows the decoded parts', () => {
  expect(getFieldValues(findCard('https://example.com:8443/caf%C3%A9?q=a+b%26c#top', 'url'))).toMatchObject({
    Host: 'example.com',
    Port: '8443',
    Path: '/café',
    q: 'a b&c',
    Fragment: 'top',
  });
});

test.each([
  ['https://example.com/', 'domain'],
  ['http://10.0.0.1/', 'ipv4'],
  ['http://[::1]:80/', 'ipv6'],
])('gives the host of %s its own card', (input, hostKind) => {
  expect(getTopLevelKinds(input)).toEqual(['url', hostKind]);
});

test('nests a parameter under its name', () => {
  const [card] = inspectInput('https://example.com/?client=192.0.2.1');

  expect(card.children).toMatchObject([{ kind: 'ipv4', origin: 'client' }]);
});

test.each(['https://example.com/#client=192.0.2.1', 'https://example.com/#/route?client=192.0.2.1'])(
  'reads the fragment parameters of %s',
  (input) => {
    expect(findCard(input, 'ipv4').origin).toBe('client');
  },
);

test('nests an identifier in the path', () => {
  expect(findCard('https://example.com/orders/0192f4a1-7c3e-7b20-9d11-5a6f0c8e2b47', 'uuid').origin).toBe(
    'path',
  );
});

test('leaves credentials and the fragment out of the HTTP target', () => {
  expect(findCard('https://admin:hunter2@bücher.de/a?b=1#c', 'url').lookups).toEqual([
    { action: 'httpFetch', target: 'https://xn--bcher-kva.de/a?b=1' },
    { action: 'dns', target: 'xn--bcher-kva.de' },
    { action: 'rdap', target: 'xn--bcher-kva.de' },
  ]);
});

test('offers no HTTP request for a URL that is too long to parse whole', () => {
  expect(findCard(`https://example.com/?q=${'word+'.repeat(10_000)}`, 'url').networkActions).toEqual([
    'dns',
    'rdap',
  ]);
});

test.each(['myapp://example.com/open', 'file:///etc/hosts', 'mailto:a@example.com', 'http://example.onion/'])(
  'offers no lookup for %s',
  (input) => {
    expect(findCard(input, 'url').lookups).toEqual([]);
  },
);

test('marks both spellings of a password as secret', () => {
  expect(findCard('https://admin:p%40ssword@example.com/', 'url').secrets).toEqual([
    'p@ssword',
    'p%40ssword',
  ]);
});

test('removes tracking parameters and keeps the rest', () => {
  const card = findCard('https://example.com/?utm_source=a&id=%32&fbclid=b&gclid=c&msclkid=d#top', 'url');

  expect(getFieldValues(card)['Without tracking']).toBe('https://example.com/?id=%32#top');
});

test.each([
  [
    'https://bank.example.com@example.net/',
    'Goes to example.net, not bank.example.com: the part before @ is only a user name',
  ],
  ['http://0xc0000201/', 'The numeric host is a disguised form of 192.0.2.1'],
  ['http://8.8.8.8/', 'Goes to a numeric address instead of a domain'],
  ['JavaScript:alert(1)', 'Runs a script when opened'],
  ['java\tscript:alert(1)', 'Runs a script when opened'],
])('warns about %s', (input, message) => {
  expect(findCard(input, 'url').notices).toEqual([{ severity: 'warning', message }]);
});

test.each(['https://example.com/@name', 'http://192.168.0.1:8080/', 'git@github.com:org/repository.git'])(
  'does not warn about %s',
  (input) => {
    expect(findCard(input, 'url').notices).toEqual([]);
  },
);

test('reads a backslash as a slash, as browsers do', () => {
  expect(findCard('https://example.net\\@example.com/', 'url').headline).toBe('example.net');
});

test.each(['example.com/path?x=1', '//example.com/path?x=1'])('assumes https for %s', (input) => {
  expect(findCard(input, 'url').lookups[0].target).toBe('https://example.com/path?x=1');
});

test('nests the recipient of a mailto link', () => {
  expect(findCard('mailto:help%40example.com?subject=Hi', 'email').headline).toBe('help@example.com');
});

test.each(['https://example.com/a?b=c.', '<https://example.com/a?b=c>,'])(
  'removes the punctuation around %s',
  (input) => {
    expect(inspectInput(input)).toEqual(inspectInput('https://example.com/a?b=c'));
  },
);

test('names the fault of a malformed URL', () => {
  expect(findCard('https://example.com:99999/', 'url').verdict?.message).toBe('Invalid host, port or length');
});

test.each([
  'and/or',
  'src/main.py',
  'README.md#usage',
  'note:hello',
  'JavaScript: The Good Parts',
  'app.kubernetes.io/name',
  '10.0.0.0/40',
])('does not rank %s as a URL', (input) => {
  expect(getTopLevelKinds(input)[0]).not.toBe('url');
});

test.each([
  ['a short password', 'https://pat:abc@example.com/', 'pat:abc@'],
  ['the password of an invalid URL', 'https://pat:hun#ter2@example.com/', 'hun#ter2'],
  ['a Slack webhook token', `https://hooks.slack.com/services/T01/B01/${'aB3'.repeat(8)}`, 'aB3'.repeat(8)],
  ['a Discord webhook token', `https://discord.com/api/webhooks/12345/${'aB3'.repeat(8)}`, 'aB3'.repeat(8)],
])('marks %s as a secret', (_description, input, secret) => {
  expect(findCard(input, 'url').secrets).toContain(secret);
});

test('names a decoy host that has a port', () => {
  expect(findCard('https://example.com:443@example.net/', 'url').notices[0].message).toContain(
    'Goes to example.net, not example.com',
  );
});

test('nests the number of a text message from a QR code', () => {
  expect(inspectInput('SMSTO:+442079460958:See you at six')).toMatchObject([
    { kind: 'url', children: [{ origin: 'to', kind: 'phone-number' }] },
  ]);
});
