import { formatAddressAsHex, parseIpAddress } from '@/engine/detectors/network/ipAddress';
import type { Notice } from '@/types/notice';
import { compact } from '@/utils/compact';
import {
  type DnsAnswer,
  type DnsFailure,
  normalizeName,
  queryTypes,
  RECORD_TYPE_CODES,
  type RecordType,
  type Resolver,
} from './dnsQuery';
import { createRecordFields } from './dnsRecords';
import { LookupError } from './lookupError';
import type { Findings } from './report';

const FORWARD_TYPES: RecordType[] = ['A', 'AAAA', 'CNAME', 'MX', 'NS', 'TXT', 'SOA', 'CAA'];

const RANDOM_LABEL_LENGTH = 16;

/** 32 characters, so that a random byte selects each with equal probability. */
const LABEL_ALPHABET = 'abcdefghijklmnopqrstuvwxyz234567';

/** One notice for each distinct cause, with the types that it affected. */
function describeFailures(failures: DnsFailure[]): Notice[] {
  return [...new Set(failures.map(({ message }) => message))].map((message) => {
    const types = failures.filter((failure) => failure.message === message).map(({ type }) => type);
    return { severity: 'warning', message: `${types.join(', ')}: ${message}` };
  });
}

function hasRequestedType({ type, records }: DnsAnswer): boolean {
  return records.some((record) => record.type === RECORD_TYPE_CODES[type]);
}

async function lookUpRecords(resolver: Resolver, name: string, types: RecordType[]): Promise<Findings> {
  const { answers, failures } = await queryTypes(resolver, name, types);
  const fields = createRecordFields(name, answers);
  const notices = describeFailures(failures);

  const hasData = answers.some((answer) => answer.type !== 'CNAME' && hasRequestedType(answer));
  if (!hasData && answers.some(({ isNxdomain }) => isNxdomain)) {
    // With an alias in the answer, NXDOMAIN describes the alias's target (RFC 6604).
    return fields.length > 0
      ? {
          headline: 'Broken alias',
          detail: 'It points to a name that does not exist (NXDOMAIN)',
          fields,
          notices,
        }
      : { headline: 'No such name', detail: `${name} does not exist (NXDOMAIN)`, fields, notices };
  }

  const emptyTypes = answers.filter((answer) => !hasRequestedType(answer)).map(({ type }) => type);
  const isValidated = answers.every((answer) => answer.isValidated);
  return {
    headline: fields.length === 0 && failures.length === 0 ? 'No records' : null,
    detail: emptyTypes.length > 0 ? `No data for ${emptyTypes.join(', ')}` : null,
    fields,
    notices: compact([
      ...notices,
      isValidated && { severity: 'success', message: 'DNSSEC validated by the resolver' },
    ]),
  };
}

export function lookUpDns(resolver: Resolver, name: string): Promise<Findings> {
  return lookUpRecords(resolver, normalizeName(name), FORWARD_TYPES);
}

export async function lookUpReverseDns(resolver: Resolver, addressText: string): Promise<Findings> {
  const address = parseIpAddress(addressText);
  if (address === null) throw new LookupError(`${addressText} is not an IP address`);
  const name =
    address.kind() === 'ipv4'
      ? `${address.toByteArray().reverse().join('.')}.in-addr.arpa`
      : `${[...formatAddressAsHex(address)].reverse().join('.')}.ip6.arpa`;
  return lookUpRecords(resolver, name, ['PTR']);
}

export async function checkWildcard(
  resolver: Resolver,
  domain: string,
  getRandomBytes: (byteCount: number) => Uint8Array,
): Promise<Findings> {
  const label = Array.from(getRandomBytes(RANDOM_LABEL_LENGTH), (byte) =>
    LABEL_ALPHABET.charAt(byte % LABEL_ALPHABET.length),
  ).join('');
  const name = `${label}.${normalizeName(domain)}`;
  const { answers, failures } = await queryTypes(resolver, name, ['A', 'AAAA']);
  const fields = [
    { label: 'Name tried', value: name, inspectable: true },
    ...createRecordFields(name, answers),
  ];

  if (answers.some(({ records }) => records.some((record) => record.name === name))) {
    const notices = describeFailures(failures);
    return { headline: 'Wildcard present', detail: 'A random name got an answer', fields, notices };
  }
  if (answers.some(({ isNxdomain }) => isNxdomain)) {
    return { headline: 'No wildcard', detail: 'A random name does not exist (NXDOMAIN)', fields };
  }
  // One empty answer proves nothing about the type whose query failed.
  if (failures[0]) throw new LookupError(failures[0].message);
  // A zone with compact denial of existence (RFC 9824) sends an empty answer in place of NXDOMAIN.
  return { headline: 'No wildcard', detail: 'A random name has no address', fields };
}
