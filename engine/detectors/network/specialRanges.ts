import { type IpAddress, loadIpaddr } from './ipAddress';

type SpecialRange = { cidr: string; name: string; rfc: number };

/** From the IANA special-purpose address registries. A range precedes any range that contains it. */
const SPECIAL_RANGES: SpecialRange[] = [
  { cidr: '10.0.0.0/8', name: 'Private', rfc: 1918 },
  { cidr: '172.16.0.0/12', name: 'Private', rfc: 1918 },
  { cidr: '192.168.0.0/16', name: 'Private', rfc: 1918 },
  { cidr: '127.0.0.0/8', name: 'Loopback', rfc: 1122 },
  { cidr: '0.0.0.0/32', name: 'Unspecified', rfc: 1122 },
  { cidr: '0.0.0.0/8', name: 'Reserved', rfc: 791 },
  { cidr: '100.64.0.0/10', name: 'Carrier-grade NAT', rfc: 6598 },
  { cidr: '169.254.0.0/16', name: 'Link-local', rfc: 3927 },
  { cidr: '192.0.0.0/24', name: 'Reserved', rfc: 6890 },
  { cidr: '192.0.2.0/24', name: 'Documentation', rfc: 5737 },
  { cidr: '198.51.100.0/24', name: 'Documentation', rfc: 5737 },
  { cidr: '203.0.113.0/24', name: 'Documentation', rfc: 5737 },
  { cidr: '192.88.99.0/24', name: '6to4 relay', rfc: 7526 },
  { cidr: '198.18.0.0/15', name: 'Benchmarking', rfc: 2544 },
  { cidr: '224.0.0.0/4', name: 'Multicast', rfc: 5771 },
  { cidr: '255.255.255.255/32', name: 'Broadcast', rfc: 919 },
  { cidr: '240.0.0.0/4', name: 'Reserved', rfc: 1112 },
  { cidr: '::/128', name: 'Unspecified', rfc: 4291 },
  { cidr: '::1/128', name: 'Loopback', rfc: 4291 },
  { cidr: '::/96', name: 'IPv4-compatible', rfc: 4291 },
  { cidr: '::ffff:0:0/96', name: 'IPv4-mapped', rfc: 4291 },
  { cidr: '64:ff9b::/96', name: 'NAT64', rfc: 6052 },
  { cidr: '64:ff9b:1::/48', name: 'Local NAT64', rfc: 8215 },
  { cidr: '100::/64', name: 'Discard-only', rfc: 6666 },
  { cidr: '2001::/32', name: 'Teredo', rfc: 4380 },
  { cidr: '2001:2::/48', name: 'Benchmarking', rfc: 5180 },
  { cidr: '2001::/23', name: 'Reserved', rfc: 2928 },
  { cidr: '2001:db8::/32', name: 'Documentation', rfc: 3849 },
  { cidr: '2002::/16', name: '6to4', rfc: 3056 },
  { cidr: '3fff::/20', name: 'Documentation', rfc: 9637 },
  { cidr: 'fc00::/7', name: 'Private (unique local)', rfc: 4193 },
  { cidr: 'fe80::/10', name: 'Link-local', rfc: 4291 },
  { cidr: 'fec0::/10', name: 'Site-local', rfc: 3879 },
  { cidr: 'ff00::/8', name: 'Multicast', rfc: 4291 },
  // Everything else outside 2000::/3, the only block allocated for global unicast.
  { cidr: '::/3', name: 'Reserved', rfc: 4291 },
  { cidr: '4000::/2', name: 'Reserved', rfc: 4291 },
  { cidr: '8000::/1', name: 'Reserved', rfc: 4291 },
];

type ParsedRange = { range: SpecialRange; subnet: [IpAddress, number] };

let parsedRanges: ParsedRange[] | undefined;

function listRangesOfFamily(address: IpAddress): ParsedRange[] {
  parsedRanges ??= SPECIAL_RANGES.map((range) => ({ range, subnet: loadIpaddr().parseCIDR(range.cidr) }));
  return parsedRanges.filter(({ subnet: [start] }) => start.kind() === address.kind());
}

/** Returns the special-purpose range that contains `address`, or null if the address is public. */
export function findSpecialRange(address: IpAddress): SpecialRange | null {
  return listRangesOfFamily(address).find(({ subnet }) => address.match(subnet))?.range ?? null;
}

/** Whether a special-purpose range starts inside the subnet `network`/`prefixLength`. */
export function containsSpecialRange(network: IpAddress, prefixLength: number): boolean {
  return listRangesOfFamily(network).some(({ subnet: [start] }) => start.match(network, prefixLength));
}
