import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { compact } from '@/utils/compact';
import { findFloorRow, type PackedTable } from './packedTable';

const SEPARATED_NOTATIONS = [
  /^[\da-f]{2}([:-])[\da-f]{2}(?:\1[\da-f]{2}){4}$/i,
  // Cisco and Huawei. A letter or a leading zero sets these apart from other grouped numbers.
  /^(?=0|.*[a-f])[\da-f]{4}([.-])[\da-f]{4}\1[\da-f]{4}$/i,
  // `arp` on macOS and BSD omits leading zeros.
  /^(?=0|.*[a-f])(?:[\da-f]{1,2}:){5}[\da-f]{1,2}$/i,
];
const UNSEPARATED_NOTATION = /^(?=.*[a-f])[\da-f]{12}$/i;
const MAX_LENGTH = 17;

/** The IEEE assigns prefixes of 36, 28 and 24 bits. A longer prefix lies inside a shorter one. */
const PREFIX_HEX_LENGTHS = [9, 7, 6];
const MULTICAST_BIT = 0x01;
const LOCAL_BIT = 0x02;

function findVendor(hex: string): string | null {
  const table = require('@/assets/data/macVendors.json') as PackedTable;
  for (const hexLength of PREFIX_HEX_LENGTHS) {
    const prefix = hex.slice(0, hexLength);
    const row = findFloorRow(table, prefix);
    if (row && prefix.startsWith(row[0])) return row[1];
  }
  return null;
}

function readHexDigits(text: string): string {
  const groups = text.toLowerCase().split(/[:.-]/);
  return groups.map((group) => group.padStart(2, '0')).join('');
}

function groupDigits(hex: string, groupPattern: RegExp, separator: string): string {
  return (hex.match(groupPattern) ?? []).join(separator);
}

function detectMacAddress(value: InputValue): Detection | null {
  if (typeof value !== 'string' || value.length > MAX_LENGTH) return null;
  const isSeparated = SEPARATED_NOTATIONS.some((pattern) => pattern.test(value));
  if (!isSeparated && !UNSEPARATED_NOTATION.test(value)) return null;

  const hex = readHexDigits(value);
  const firstOctet = parseInt(hex.slice(0, 2), 16);
  const isLocal = (firstOctet & LOCAL_BIT) !== 0;
  const isMulticast = (firstOctet & MULTICAST_BIT) !== 0;
  const vendor = isLocal || isMulticast ? null : findVendor(hex);
  if (!isSeparated && vendor === null) return null;

  const address = groupDigits(hex, /../g, ':');
  const groupType = hex === 'ffffffffffff' ? 'Broadcast' : 'Multicast';
  const unicastHeadline = vendor ?? (isLocal ? 'Locally administered' : 'Unknown vendor');
  return {
    confidence: isSeparated ? Confidence.certain : Confidence.possible,
    headline: isMulticast ? groupType : unicastHeadline,
    details: [address],
    fields: compact([
      createField('Address', address),
      createField('Vendor', vendor),
      createField('Delivery', isMulticast ? groupType : 'Unicast'),
      createField('Administration', isLocal ? 'Local (randomised or set by software)' : 'Universal'),
      createField('Windows notation', groupDigits(hex.toUpperCase(), /../g, '-')),
      createField('Cisco notation', groupDigits(hex, /.{4}/g, '.')),
    ]),
  };
}

export const macAddressDetector: Detector<'mac-address'> = {
  kind: 'mac-address',
  label: 'MAC address',
  detect: detectMacAddress,
};
