import type { IPv6 } from 'ipaddr.js';
import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { compact } from '@/utils/compact';
import { formatAddressAsHex, parseIpv6 } from './ipAddress';
import { describeAddress } from './ipLocation';
import { findSpecialRange } from './specialRanges';

const ADDRESS_WITH_ZONE = /^([\da-f:.]{2,45})(?:%([\w.-]{1,32}))?$/i;
const EIGHT_HEX_BYTES = /^(?:[\da-f]{2}:){7}[\da-f]{2}$/i;

function extractIpv4(address: IPv6): string | null {
  const bytes = address.toByteArray();
  switch (findSpecialRange(address)?.name) {
    case 'IPv4-mapped':
    case 'IPv4-compatible':
    case 'NAT64':
      return bytes.slice(12).join('.');
    case '6to4':
      return bytes.slice(2, 6).join('.');
    case 'Teredo':
      return bytes
        .slice(12)
        .map((byte) => byte ^ 0xff)
        .join('.');
    default:
      return null;
  }
}

/** Recovers the MAC address from a modified EUI-64 interface identifier (RFC 4291, appendix A). */
function extractMacAddress(address: IPv6): string | null {
  const [firstByte = 0, ...otherBytes] = address.toByteArray().slice(8);
  if (otherBytes[2] !== 0xff || otherBytes[3] !== 0xfe) return null;
  return [firstByte ^ 0x02, ...otherBytes.slice(0, 2), ...otherBytes.slice(4)]
    .map((byte) => byte.toString(16).padStart(2, '0'))
    .join(':');
}

function rateAddress(text: string): ConfidenceLevel {
  if (text === '::') return Confidence.possible;
  // `Face::add` is source code, and eight two-digit groups are bytes.
  const isOtherSyntax = !/\d|^f[c-f]\w\w:/i.test(text) || EIGHT_HEX_BYTES.test(text);
  return isOtherSyntax ? Confidence.unlikely : Confidence.certain;
}

function detectIpv6(value: InputValue): Detection | null {
  if (typeof value !== 'string') return null;
  const [, addressText = '', zoneIndex] = ADDRESS_WITH_ZONE.exec(value) ?? [];
  const address = parseIpv6(addressText);
  if (!address) return null;

  const hex = formatAddressAsHex(address);
  const ipv4 = extractIpv4(address);
  const description = describeAddress(address);
  return {
    ...description,
    confidence: rateAddress(addressText),
    fields: compact([
      createField('Address', address.toString()),
      createField('Expanded', hex.match(/.{4}/g)?.join(':')),
      createField('Zone index', zoneIndex),
      createInspectableField('IPv4 address', ipv4),
      createInspectableField('MAC address', extractMacAddress(address)),
      createInspectableField('Reverse DNS name', `${[...hex].reverse().join('.')}.ip6.arpa`),
      ...description.fields,
    ]),
    nestedValues: ipv4 === null ? [] : [{ role: 'member', value: ipv4, expectedKind: 'ipv4' }],
  };
}

export const ipv6Detector: Detector<'ipv6'> = { kind: 'ipv6', label: 'IPv6 address', detect: detectIpv6 };
