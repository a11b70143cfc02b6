import type { IPv4 } from 'ipaddr.js';
import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { createWarning } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';
import { formatAddressAsHex, parseIpv4 } from './ipAddress';
import { describeAddress } from './ipLocation';

/** A zero-padded octet from 8 upwards, which has a different value in octal, or none. */
const OCTAL_OCTET = /\b0(?:0?[89]|[1-9]\d)\b/;

/** Returns the prefix length if `address` is a subnet mask from /8 to /31. */
function getMaskLength(address: IPv4): number | null {
  const prefixLength = address.prefixLengthFromSubnetMask();
  return prefixLength !== null && prefixLength >= 8 && prefixLength < 32 ? prefixLength : null;
}

function detectIpv4(value: InputValue): Detection | null {
  if (typeof value !== 'string') return null;
  const address = parseIpv4(value);
  if (!address) return null;

  const canonicalText = address.toString();
  const hex = `0x${formatAddressAsHex(address)}`;
  const maskLength = getMaskLength(address);
  const description = describeAddress(address);
  return {
    ...description,
    confidence: value === canonicalText ? Confidence.certain : Confidence.likely,
    headline: maskLength === null ? description.headline : `Subnet mask for /${maskLength}`,
    fields: compact([
      createField('Address', canonicalText),
      createInspectableField('Integer', Number(hex)),
      createInspectableField('Hex', hex),
      createInspectableField('Reverse DNS name', `${[...address.octets].reverse().join('.')}.in-addr.arpa`),
      ...description.fields,
    ]),
    notices: OCTAL_OCTET.test(value)
      ? [createWarning('Many programs read numbers with a leading zero as octal and reach another address')]
      : [],
  };
}

export const ipv4Detector: Detector<'ipv4'> = { kind: 'ipv4', label: 'IPv4 address', detect: detectIpv4 };
