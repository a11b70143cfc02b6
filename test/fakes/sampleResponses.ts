import { RECORD_TYPE_CODES, type RecordType } from '@/network/dnsQuery';
import type { FakeResponse } from './fetchFunction';

const SAMPLE_RECORDS: Partial<Record<RecordType, { TTL: number; data: string }>> = {
  A: { TTL: 300, data: '203.0.113.34' },
  AAAA: { TTL: 300, data: '2001:db8:220:1::1946' },
  MX: { TTL: 86_400, data: '10 mail.example.com.' },
  NS: { TTL: 86_400, data: 'ns1.example.net.' },
  TXT: { TTL: 3600, data: '"v=spf1 include:_spf.example.net -all"' },
  PTR: { TTL: 3600, data: 'host.example.net.' },
};

function createEntity(role: string, propertyName: string, value: string, entities: object[] = []): object {
  return { roles: [role], vcardArray: ['vcard', [[propertyName, {}, 'text', value]]], entities };
}

const ABUSE_CONTACT = createEntity('abuse', 'email', 'abuse@example.net');

export const SAMPLE_DOMAIN_RECORD = {
  objectClassName: 'domain',
  status: ['client transfer prohibited'],
  events: [
    { eventAction: 'registration', eventDate: '1995-08-14T04:00:00Z' },
    { eventAction: 'expiration', eventDate: '2099-08-13T04:00:00Z' },
  ],
  nameservers: [{ ldhName: 'NS1.EXAMPLE.NET' }, { ldhName: 'NS2.EXAMPLE.NET' }],
  secureDNS: { delegationSigned: true },
  entities: [createEntity('registrar', 'fn', 'Sample Registrar, Inc.', [ABUSE_CONTACT])],
};

export const SAMPLE_NETWORK_RECORD = {
  objectClassName: 'ip network',
  name: 'SAMPLE-NET',
  type: 'DIRECT ALLOCATION',
  startAddress: '203.0.113.0',
  endAddress: '203.0.113.255',
  entities: [createEntity('registrant', 'fn', 'Sample Networks Ltd', [ABUSE_CONTACT])],
};

/** Every name has the sample records, except those under `missing.`, which do not exist. */
function createDnsResponse(name: string, type: RecordType): FakeResponse {
  if (name.split('.').includes('missing')) return { body: { Status: 3 } };
  const record = SAMPLE_RECORDS[type];
  return { body: { Status: 0, Answer: record && [{ name, type: RECORD_TYPE_CODES[type], ...record }] } };
}

/** Answers as a resolver, a registry or a site would. A site redirects to its `www` host. */
export function createSampleResponse(url: URL): FakeResponse {
  const name = url.searchParams.get('name');
  const type = url.searchParams.get('type');
  if (name !== null && type !== null) return createDnsResponse(name, type as RecordType);
  if (url.pathname.includes('/domain/')) return { body: SAMPLE_DOMAIN_RECORD };
  if (url.pathname.includes('/ip/')) return { body: SAMPLE_NETWORK_RECORD };
  if (!url.host.startsWith('www.')) {
    return { status: 301, headers: { location: `https://www.${url.host}${url.pathname}` } };
  }
  return {
    headers: {
      'content-type': 'text/html; charset=utf-8',
      server: 'sample',
      'strict-transport-security': 'max-age=31536000',
    },
  };
}
