import { toHex } from '@exodus/bytes/hex.js';
import type { IPv4, IPv6 } from 'ipaddr.js';

export type IpAddress = IPv4 | IPv6;

const IPV4_PATTERN = /^(?:\d{1,3}\.){3}\d{1,3}$/;
const IPV6_PATTERN = /^(?:[\da-f]{0,4}:){2,8}(?:[\da-f]{0,4}|[\d.]{7,15})$/i;

export function loadIpaddr(): typeof import('ipaddr.js') {
  return require('ipaddr.js') as typeof import('ipaddr.js');
}

/** Parses four decimal octets. Unlike `inet_aton`, it does not read a leading zero as octal. */
export function parseIpv4(text: string): IPv4 | null {
  if (!IPV4_PATTERN.test(text)) return null;
  const octets = text.split('.').map(Number);
  return octets.every((octet) => octet <= 255) ? new (loadIpaddr().IPv4)(octets) : null;
}

/** Parses an RFC 4291 address without a zone index. */
export function parseIpv6(text: string): IPv6 | null {
  if (!IPV6_PATTERN.test(text)) return null;
  // ipaddr.js would read the IPv4-compatible `::a.b.c.d` as the IPv4-mapped `::ffff:a.b.c.d`.
  const explicitText = text.replace(/^::(?=\d+\.)/, '::0:');
  const { IPv6: Address } = loadIpaddr();
  return Address.isValid(explicitText) ? Address.parse(explicitText) : null;
}

export function parseIpAddress(text: string): IpAddress | null {
  return parseIpv4(text) ?? parseIpv6(text);
}

/** 8 hex digits for IPv4 and 32 for IPv6. */
export function formatAddressAsHex(address: IpAddress): string {
  return toHex(Uint8Array.from(address.toByteArray()));
}
