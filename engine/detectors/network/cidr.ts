import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import type { Field } from '@/types/field';
import { compact } from '@/utils/compact';
import { formatInteger } from '@/utils/format';
import { type IpAddress, loadIpaddr, parseIpAddress, parseIpv4 } from './ipAddress';
import { locateRange } from './ipLocation';
import { containsSpecialRange, findSpecialRange } from './specialRanges';

type Subnet = { first: IpAddress; last: IpAddress; mask: IpAddress; hostBitCount: number };

/** An address with a prefix length, or with a dotted mask as routers and `ifconfig` print it. */
const CIDR_PATTERN = /^([\da-f:.]{2,45})(?:\/(\d{1,3})|(?:\/| (?:netmask |mask )?)(255\.[\d.]{5,11}))$/i;
const MAX_DECIMAL_HOST_BIT_COUNT = 32;

function createSubnet(address: IpAddress, prefixLength: number): Subnet | null {
  const { IPv4, IPv6 } = loadIpaddr();
  const family = address.kind() === 'ipv4' ? IPv4 : IPv6;
  const hostBitCount = address.toByteArray().length * 8 - prefixLength;
  if (hostBitCount < 0) return null;
  const cidr = `${address.toString()}/${prefixLength}`;
  return {
    first: family.networkAddressFromCIDR(cidr),
    last: family.broadcastAddressFromCIDR(cidr),
    mask: family.subnetMaskFromPrefixLength(prefixLength),
    hostBitCount,
  };
}

function countAddresses(hostBitCount: number): bigint {
  return 1n << BigInt(hostBitCount);
}

function formatAddressCount(hostBitCount: number): string {
  if (hostBitCount === 0) return '1 address';
  if (hostBitCount > MAX_DECIMAL_HOST_BIT_COUNT) return `2^${hostBitCount} addresses`;
  return `${formatInteger(countAddresses(hostBitCount))} addresses`;
}

function createIpv4Fields({ mask, hostBitCount }: Subnet): Field[] {
  // A /31 (RFC 3021) and a /32 have no network or broadcast address.
  const reservedCount = hostBitCount > 1 ? 2 : 0;
  const wildcardOctets = mask.toByteArray().map((octet) => octet ^ 0xff);
  return compact([
    createField('Usable hosts', 2 ** hostBitCount - reservedCount),
    createField('Subnet mask', mask.toString()),
    createField('Wildcard mask', wildcardOctets.join('.')),
  ]);
}

/** Describes what all addresses of a subnet have in common: a special-purpose range or a country. */
function describeScope(
  { first, last }: Subnet,
  prefixLength: number,
): Pick<Detection, 'details' | 'fields' | 'lookups'> {
  const range = findSpecialRange(first);
  if (range !== findSpecialRange(last)) return { fields: [] };
  if (range) return { details: [range.name], fields: [] };
  if (containsSpecialRange(first, prefixLength)) return { fields: [] };
  const location = locateRange(first, last);
  return {
    details: [location?.headline ?? 'Public'],
    fields: location?.fields ?? [],
    lookups: [{ action: 'rdap', target: first.toString() }],
  };
}

function detectCidr(value: InputValue): Detection | null {
  if (typeof value !== 'string') return null;
  const [, addressText = '', lengthText, maskText = ''] = CIDR_PATTERN.exec(value) ?? [];
  const address = parseIpAddress(addressText);
  const prefixLength = lengthText ? Number(lengthText) : parseIpv4(maskText)?.prefixLengthFromSubnetMask();
  if (!address || typeof prefixLength !== 'number') return null;
  const subnet = createSubnet(address, prefixLength);
  if (!subnet) return null;

  const { first, last, hostBitCount } = subnet;
  const network = `${first.toString()}/${prefixLength}`;
  const { details = [], fields: scopeFields, lookups } = describeScope(subnet, prefixLength);
  return {
    confidence: Confidence.certain,
    headline: network,
    details: [prefixLength === 0 ? 'Every address' : formatAddressCount(hostBitCount), ...details],
    fields: compact([
      createField('Network', network),
      address.toString() !== first.toString() && createInspectableField('Host address', address.toString()),
      createInspectableField('First address', first.toString()),
      createInspectableField('Last address', last.toString()),
      createField('Addresses', countAddresses(hostBitCount)),
      ...(address.kind() === 'ipv4' ? createIpv4Fields(subnet) : []),
      ...scopeFields,
    ]),
    lookups,
  };
}

export const cidrDetector: Detector<'cidr'> = { kind: 'cidr', label: 'IP range', detect: detectCidr };
