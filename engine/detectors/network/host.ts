import type { NestedValue } from '@/engine/detector';
import { parseIpv4, parseIpv6 } from './ipAddress';

function removeBrackets(host: string): string {
  return host.startsWith('[') ? host.slice(1, -1) : host;
}

function getHostKind(host: string): 'ipv4' | 'ipv6' | 'domain' {
  if (parseIpv4(host)) return 'ipv4';
  return parseIpv6(host) ? 'ipv6' : 'domain';
}

/** The nested value for a `host` that is a name, an IPv4 address or an IPv6 address with optional brackets. */
export function createHostValue(role: 'member' | 'companion', host: string, origin = 'host'): NestedValue {
  const value = removeBrackets(host);
  return { role, value, origin, expectedKind: getHostKind(value) };
}
