import { RECORD_TYPE_CODES } from '@/network/dnsQuery';
import { listFields, runFakeLookup, runLookup } from './support/lookups';
import { createCertificate, createLoopbackFetch, startServer } from './support/loopbackServer';

const NO_DATA = { Status: 0 };
const SERVFAIL = { Status: 2 };
const NXDOMAIN = { Status: 3 };

function createRecord(type, data, { name = 'example.com.', TTL = 300 } = {}) {
  return { name, type: RECORD_TYPE_CODES[type], TTL, data };
}

function createAnswer(...records) {
  return { Status: 0, Answer: records };
}

/** `getBody` receives the queried type and name. Without a body, the resolver has no data. */
function runDnsLookup(getBody, action = 'dns', target = 'example.com', options = {}) {
  const createResponse = async ({ searchParams }) => ({
    body: (await getBody(searchParams.get('type'), searchParams.get('name'))) ?? NO_DATA,
  });
  return runFakeLookup(action, target, createResponse, options);
}

describe('DNS', () => {
  test('queries a loopback resolver for eight types in the JSON format', async () => {
    const certificate = createCertificate();
    const body = JSON.stringify(createAnswer(createRecord('A', '203.0.113.34')));
    const { origin, requests } = await startServer((_, response) => response.end(body), certificate);

    const outcome = await runLookup(
      createLoopbackFetch({ trustedCertificate: certificate }),
      'dns',
      'example.com',
      {
        resolverUrl: `${origin}/resolve?profile=7`,
      },
    );

    expect(listFields(outcome)).toEqual([['A · 5 min', '203.0.113.34']]);
    expect(requests.map(({ url, headers }) => `${url} ${headers.accept}`).sort()).toEqual(
      ['A', 'AAAA', 'CAA', 'CNAME', 'MX', 'NS', 'SOA', 'TXT'].map(
        (type) => `/resolve?profile=7&name=example.com&type=${type} application/dns-json`,
      ),
    );
  });

  test.each([
    ['AAAA', '2001:db8::1', '2001:db8::1'],
    ['MX', '10 Mail.example.com.', '10 mail.example.com'],
    ['MX', '0 .', '0 .'],
    ['NS', 'ns1.example.net.', 'ns1.example.net'],
    ['SOA', 'ns.example. admin.example. 1 2 3 4 5', 'ns.example. admin.example. 1 2 3 4 5'],
    ['TXT', '"v=spf1 " "-all"', 'v=spf1 -all'],
    ['TXT', 'v=spf1 -all', 'v=spf1 -all'],
    ['TXT', '"caf\\195\\169 \\"A\\\\B\\""', 'café "A\\B"'],
    ['CAA', '0 issue "ca.test"', '0 issue "ca.test"'],
    ['CAA', '\\# 14 00 05 69 73 73 75 65 63 61 2e 74 65 73 74', '0 issue "ca.test"'],
  ])('reads the %s data %s', async (recordType, data, expectedValue) => {
    const outcome = await runDnsLookup((type) =>
      type === recordType ? createAnswer(createRecord(type, data)) : null,
    );

    expect(listFields(outcome)).toEqual([[`${recordType} · 5 min`, expectedValue]]);
  });

  test.each([
    [0, '0 s'],
    [299, '4 min 59 s'],
    [90_000, '1 d 1 h'],
  ])('shows a TTL of %i as %s', async (TTL, expectedText) => {
    const { report } = await runDnsLookup(() => createAnswer(createRecord('A', '203.0.113.34', { TTL })));

    expect(report.fields[0].label).toBe(`A · ${expectedText}`);
  });

  test("lists an alias once, and labels its target's records", async () => {
    const alias = createRecord('CNAME', 'cdn.test.');
    const address = createRecord('A', '203.0.113.34', { name: 'cdn.test.' });

    const outcome = await runDnsLookup((type) =>
      type === 'A' ? createAnswer(address, alias) : createAnswer(alias),
    );

    expect(listFields(outcome)).toEqual([
      ['A · 5 min · cdn.test', '203.0.113.34'],
      ['CNAME · 5 min', 'cdn.test'],
    ]);
  });

  test('reports NXDOMAIN as a name that does not exist', async () => {
    const { report } = await runDnsLookup(() => NXDOMAIN);

    expect(report).toMatchObject({
      headline: 'No such name',
      detail: 'example.com does not exist (NXDOMAIN)',
    });
  });

  test('reports NXDOMAIN behind an alias as a broken alias', async () => {
    const { report } = await runDnsLookup(() => ({
      ...NXDOMAIN,
      Answer: [createRecord('CNAME', 'gone.test.')],
    }));

    expect(report.headline).toBe('Broken alias');
  });

  test('reports empty answers as no data', async () => {
    const { report } = await runDnsLookup(() => NO_DATA);

    expect(report).toMatchObject({
      headline: 'No records',
      detail: 'No data for A, AAAA, CNAME, MX, NS, TXT, SOA, CAA',
    });
  });

  test('reports SERVFAIL for every type as an error', async () => {
    const { errorMessage } = await runDnsLookup(() => SERVFAIL);

    expect(errorMessage).toContain('(SERVFAIL)');
  });

  test.each([
    ['fails', () => SERVFAIL, /^TXT: .*SERVFAIL/],
    ['times out', () => new Promise(() => {}), /^TXT: No response from resolver.test$/],
  ])('keeps the other records if one type %s', async (_, getTxtBody, expectedMessage) => {
    const getBody = (type) =>
      type === 'TXT' ? getTxtBody() : createAnswer(createRecord('A', '203.0.113.34'));

    const outcome = await runDnsLookup(getBody, 'dns', 'example.com', { timeoutMilliseconds: 200 });

    expect(listFields(outcome)).toEqual([['A · 5 min', '203.0.113.34']]);
    expect(outcome.report.notices).toEqual([
      { severity: 'warning', message: expect.stringMatching(expectedMessage) },
    ]);
  });

  test('says when the resolver validated the answers', async () => {
    const { report } = await runDnsLookup(() => ({ ...NO_DATA, AD: true }));

    expect(report.notices).toEqual([{ severity: 'success', message: 'DNSSEC validated by the resolver' }]);
  });

  test.each([
    { status: 415 },
    { status: 400, body: "no 'dns' query parameter found" },
    { status: 200, headers: { 'content-type': 'application/dns-message' } },
  ])('explains a resolver that offers only the wire format and answers %j', async (response) => {
    const { errorMessage } = await runFakeLookup('dns', 'example.com', () => response);

    expect(errorMessage).toContain('resolver.test does not offer DNS answers as JSON');
  });

  test('reports the status if a JSON resolver rejects the query', async () => {
    const response = { status: 400, body: { error: 'Invalid query name' } };

    const { errorMessage } = await runFakeLookup('dns', 'example.com', () => response);

    expect(errorMessage).toBe('resolver.test answered 400 Bad Request');
  });
});

describe('reverse DNS', () => {
  test.each([
    ['192.0.2.10', '10.2.0.192.in-addr.arpa'],
    ['2001:db8::1', `1.${'0.'.repeat(23)}8.b.d.0.1.0.0.2.ip6.arpa`],
  ])('finds the PTR record of %s', async (address, expectedName) => {
    const getBody = (type, name) =>
      name === expectedName ? createAnswer(createRecord(type, 'host.test.', { name })) : NXDOMAIN;

    const outcome = await runDnsLookup(getBody, 'reverseDns', address);

    expect(listFields(outcome)).toEqual([['PTR · 5 min', 'host.test']]);
  });
});

describe('the wildcard check', () => {
  function checkWildcard(getBody) {
    return runDnsLookup(getBody, 'wildcardCheck', 'example.test');
  }

  test('queries a new random 16-character label each time', async () => {
    const outcomes = [await checkWildcard(() => NXDOMAIN), await checkWildcard(() => NXDOMAIN)];

    const [firstName, secondName] = outcomes.map(({ urls }) => urls[0].searchParams.get('name'));
    expect(firstName).toMatch(/^[a-z\d]{16}\.example\.test$/);
    expect(secondName).not.toBe(firstName);
  });

  test.each([
    ['an address', (_, name) => createAnswer(createRecord('A', '203.0.113.34', { name: `${name}.` }))],
    [
      'only an IPv6 address',
      (type, name) => (type === 'AAAA' ? createAnswer(createRecord(type, '::2', { name })) : null),
    ],
    [
      'a broken alias',
      (_, name) => ({ ...NXDOMAIN, Answer: [createRecord('CNAME', 'gone.test.', { name })] }),
    ],
  ])('reads "Wildcard present" if the label has %s', async (_, getBody) => {
    const { report } = await checkWildcard(getBody);

    expect(report.headline).toBe('Wildcard present');
  });

  test.each([
    ['NXDOMAIN', NXDOMAIN],
    ['an empty answer', NO_DATA],
  ])('reads "No wildcard" for %s', async (_, body) => {
    const { report } = await checkWildcard(() => body);

    expect(report.headline).toBe('No wildcard');
  });

  test('gives no verdict if one type fails and the other is empty', async () => {
    const outcome = await checkWildcard((type) => (type === 'A' ? SERVFAIL : NO_DATA));

    expect(outcome).toMatchObject({ report: null, errorMessage: expect.stringContaining('SERVFAIL') });
  });
});
