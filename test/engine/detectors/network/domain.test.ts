import { findCard, getFieldValues, getTopLevelKinds, inspectInput } from '@/test/engine/support/inspect';

test('summarizes a registrable domain', () => {
  expect(inspectInput('example.com')[0].summary).toBe('example.com · Registrable domain · .com');
});

test('finds the registrable domain under a suffix of two labels', () => {
  expect(getFieldValues(findCard('a.b.example.co.uk', 'domain'))).toMatchObject({
    'Registrable domain': 'example.co.uk',
    Suffix: 'co.uk',
  });
});

test.each(['Bücher.example.com', 'xn--bcher-kva.example.com'])('shows both forms of %s', (input) => {
  expect(getFieldValues(findCard(input, 'domain'))).toMatchObject({
    'Host name': 'bücher.example.com',
    Punycode: 'xn--bcher-kva.example.com',
  });
});

test('offers its lookups in A-labels', () => {
  expect(findCard('www.bücher.de', 'domain').lookups).toEqual([
    { action: 'dns', target: 'www.xn--bcher-kva.de' },
    { action: 'rdap', target: 'xn--bcher-kva.de' },
    { action: 'httpFetch', target: 'https://www.xn--bcher-kva.de/' },
  ]);
});

test('ignores private suffixes in the RDAP target', () => {
  expect(findCard('octocat.github.io', 'domain').lookups).toContainEqual({
    action: 'rdap',
    target: 'github.io',
  });
});

test('offers no RDAP for a reserved name', () => {
  expect(findCard('api.example.test', 'domain').networkActions).toEqual(['dns', 'httpFetch']);
});

test('offers no lookup for an onion name', () => {
  expect(findCard('example.onion', 'domain').lookups).toEqual([]);
});

test.each(['EXAMPLE.COM', 'example.com.', '.example.com', 'example。com'])(
  'reads the spelling %s',
  (input) => {
    expect(inspectInput(input)).toEqual(inspectInput('example.com'));
  },
);

test.each([
  '_dmarc.example.com',
  'redis.default.svc.cluster.local',
  'user.github.io',
  'www.example.sh',
  'пример.рф',
  'localhost',
])('ranks %s as a domain', (input) => {
  expect(getTopLevelKinds(input)).toEqual(['domain']);
});

test.each(['main.py', 'bun.sh', 'user.name', 'logger.info', 'System.IO', 'com.example.app'])(
  'ranks %s as plain text before a domain',
  (input) => {
    expect(getTopLevelKinds(input)).toEqual(['plain-text', 'domain']);
  },
);

test.each(['notes.txt', 'a..com', '-a.com', `${'a'.repeat(64)}.com`, '你好。中国'])(
  'does not read %s as a domain',
  (input) => {
    expect(getTopLevelKinds(input)).not.toContain('domain');
  },
);

test('keeps a malformed A-label as it is', () => {
  expect(findCard('xn--99999999999.com', 'domain').headline).toBe('xn--99999999999.com');
});

test.each(['amazon.in', 'onet.pl', 'news.am'])(
  'ranks %s as a domain, despite the file extension',
  (input) => {
    expect(getTopLevelKinds(input)).toEqual(['domain']);
  },
);

test.each(['requirements.in', 'configure.ac', 'Makefile.am', 'script.pl', 'Dockerfile.dev'])(
  'ranks the file name %s as plain text',
  (input) => {
    expect(getTopLevelKinds(input)[0]).toBe('plain-text');
  },
);

test('nests the address of a reverse DNS name', () => {
  expect(getFieldValues(findCard('4.4.8.8.in-addr.arpa', 'ipv4')).Address).toBe('8.8.4.4');
});
