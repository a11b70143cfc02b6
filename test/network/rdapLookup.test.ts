import { findRdapUrl } from '@/network/rdapServer';
import { SAMPLE_DOMAIN_RECORD, SAMPLE_NETWORK_RECORD } from '@/test/fakes/sampleResponses';
import { getTimeDaysAgo } from '@/test/fakes/secureStorage';
import { listFields, runFakeLookup, runLookup } from './support/lookups';
import { createLoopbackFetch, startServer } from './support/loopbackServer';

function lookUpDomain(members) {
  return runFakeLookup('rdap', 'example.com', () => ({ body: { objectClassName: 'domain', ...members } }));
}

function lookUpEvent(eventAction, elapsedDayCount) {
  return lookUpDomain({ events: [{ eventAction, eventDate: getTimeDaysAgo(elapsedDayCount) }] });
}

function createEntity(role, handle, properties) {
  const card = Object.entries(properties).map(([name, value]) => [name, {}, 'text', value]);
  return { roles: [role], handle, vcardArray: ['vcard', card] };
}

function lookUpWithReferral(location) {
  return runFakeLookup('rdap', '8.8.8.8', ({ host }) =>
    host === 'rdap.arin.net' ? { status: 303, headers: { location } } : { body: SAMPLE_NETWORK_RECORD },
  );
}

test.each([
  ['example.com', 'https://rdap.verisign.com/com/v1/domain/example.com'],
  ['example.co.uk', 'https://rdap.nominet.uk/uk/domain/example.co.uk'],
  ['example.io', 'https://rdap.identitydigital.services/rdap/domain/example.io'],
  ['example.de', 'https://rdap.denic.de/domain/example.de'],
  ['example.co', 'https://rdap.registry.co/co/domain/example.co'],
  ['example.us', 'https://rdap.nic.us/domain/example.us'],
  ['8.8.8.8', 'https://rdap.arin.net/registry/ip/8.8.8.8'],
  ['2a00:1450::1', 'https://rdap.db.ripe.net/ip/2a00:1450::1'],
])('finds the registry of %s', (target, expectedUrl) => {
  expect(findRdapUrl(target)).toBe(expectedUrl);
});

test('sends nothing for a TLD without a server', async () => {
  const outcome = await runFakeLookup('rdap', 'example.invalid', () => ({}));

  expect(outcome).toMatchObject({ errorMessage: 'No RDAP server for .invalid', urls: [] });
});

test("reads a domain's registration from a loopback registry", async () => {
  const { origin } = await startServer(({ headers }, response) =>
    response.end(headers.accept === 'application/rdap+json' ? JSON.stringify(SAMPLE_DOMAIN_RECORD) : ''),
  );

  const outcome = await runLookup(createLoopbackFetch({ origin }), 'rdap', 'example.com');

  expect(listFields(outcome)).toEqual([
    ['Registrar', 'Sample Registrar, Inc.'],
    ['Registered', '1995-08-14T04:00:00Z'],
    ['Expires', '2099-08-13T04:00:00Z'],
    ['Status', 'client transfer prohibited'],
    ['Name server', 'ns1.example.net'],
    ['Name server', 'ns2.example.net'],
    ['DNSSEC', 'Signed'],
    ['Abuse contact', 'abuse@example.net'],
  ]);
});

test('reads the network of an IP address', async () => {
  const outcome = await runFakeLookup('rdap', '8.8.8.8', () => ({ body: SAMPLE_NETWORK_RECORD }));

  expect(Object.fromEntries(listFields(outcome))).toMatchObject({
    Registrant: 'Sample Networks Ltd',
    'First address': '203.0.113.0',
    'Last address': '203.0.113.255',
  });
});

describe('a RIPE network, whose maintainers have the registrant role', () => {
  const maintainer = createEntity('registrant', 'SAMPLE-MNT', { fn: 'SAMPLE-MNT', org: 'ORG-SN1-RIPE' });
  const organization = createEntity('registrant', 'ORG-SN1-RIPE', { fn: 'Sample Networks Ltd' });

  async function findRegistrant(entities) {
    const body = { objectClassName: 'ip network', entities };
    return Object.fromEntries(listFields(await runFakeLookup('rdap', '2.0.0.1', () => ({ body }))))
      .Registrant;
  }

  test('names its organization as the registrant', async () => {
    expect(await findRegistrant([maintainer, organization])).toBe('Sample Networks Ltd');
  });

  test('has no registrant without an organization', async () => {
    expect(await findRegistrant([maintainer])).toBeUndefined();
  });
});

test('names the organization of a contact whose own name is redacted', async () => {
  const outcome = await lookUpDomain({
    entities: [createEntity('registrant', 'C1', { fn: '', org: 'Sample Ltd' })],
  });

  expect(listFields(outcome)).toEqual([['Registrant', 'Sample Ltd']]);
});

test.each([
  [{ delegationSigned: false }, 'Not signed'],
  [{ keyData: [{ flags: 257 }] }, 'Signed'],
  [{ dsData: [{ keyTag: 1 }] }, 'Signed'],
])('reads the secureDNS member %j as "%s"', async (secureDNS, expectedValue) => {
  expect(listFields(await lookUpDomain({ secureDNS }))).toEqual([['DNSSEC', expectedValue]]);
});

test('gives the age of a domain', async () => {
  const { report } = await lookUpEvent('registration', 800);

  expect(report).toMatchObject({ headline: 'Domain age: 2 years', notices: [] });
});

test('warns about a new domain', async () => {
  const { report } = await lookUpEvent('registration', 3);

  expect(report.notices).toEqual([{ severity: 'warning', message: 'Registered in the last 30 days' }]);
});

test('marks an expired registration', async () => {
  const { report } = await lookUpEvent('expiration', 1);

  expect(report.notices).toEqual([{ severity: 'error', message: 'The registration has expired' }]);
});

test('skips malformed members and keeps the rest', async () => {
  const outcome = await lookUpDomain({
    status: 'active',
    events: [null, { eventAction: 'registration', eventDate: 'unknown' }],
    entities: [{ roles: ['registrar'], vcardArray: 7 }],
    nameservers: [{}, { ldhName: 'ns.example.net.' }],
    secureDNS: null,
  });

  expect(listFields(outcome)).toEqual([['Name server', 'ns.example.net']]);
});

test('names the registry that a referral led to', async () => {
  const { report } = await lookUpWithReferral('https://registry.test/ip/8.8.8.8');

  expect(report.detail).toBe('Referred to registry.test');
});

test('does not follow a referral from https to http', async () => {
  const { errorMessage, urls } = await lookUpWithReferral('http://registry.test/ip/8.8.8.8');

  expect(errorMessage).toBe('Stopped: the registry redirects to registry.test without encryption');
  expect(urls).toHaveLength(1);
});
