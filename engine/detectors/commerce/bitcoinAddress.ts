import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { describeQueryParameters, parseQueryParameters } from '@/engine/shared/members/queryParameters';
import { createChecksumVerdict } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';

const LEGACY_PATTERN = /^[123mn][1-9A-HJ-NP-Za-km-z]{25,34}$/;
const SEGWIT_PATTERN = /^(?:bc|tb|bcrt)1[02-9ac-hj-np-z]{11,71}$/i;
/** BIP 21. */
const URI_PATTERN = /^bitcoin:(?:\/\/)?(\w{14,90})(?:\?(\S{0,2000}))?$/i;

function detectBitcoinAddress(value: InputValue): Detection | null {
  if (typeof value !== 'string') return null;
  const [uri, text = value, query = ''] = URI_PATTERN.exec(value) ?? [];
  const isSegwit = SEGWIT_PATTERN.test(text);
  if (!isSegwit && !LEGACY_PATTERN.test(text)) return null;

  const { decodeLegacyAddress, decodeSegwitAddress } =
    require('./bitcoinEncodings') as typeof import('./bitcoinEncodings');
  const address = isSegwit ? decodeSegwitAddress(text) : decodeLegacyAddress(text);
  if (address === null) return null;
  const { type, network, encoding, payloadHex } = address;
  const isValid = payloadHex !== undefined;
  // Without a valid checksum, a word or a hex string in the Base58 alphabet is no evidence for an address.
  const isDistinctive =
    uri !== undefined || isSegwit || (/^[13]/.test(text) && /[G-Z]/.test(text) && /[g-z]/.test(text));
  if (!isValid && !isDistinctive) return null;

  const invalidConfidence = isSegwit ? Confidence.likely : Confidence.possible;
  return {
    confidence: isValid || uri !== undefined ? Confidence.certain : invalidConfidence,
    verdict: createChecksumVerdict(isValid),
    headline: type,
    details: [network],
    fields: compact([
      createField('Address', text),
      ...describeQueryParameters(parseQueryParameters(query)).fields,
      createField('Type', type),
      createField('Network', network),
      createField('Encoding', encoding),
      createField(isSegwit ? 'Witness program' : 'Hash', payloadHex),
    ]),
  };
}

export const bitcoinAddressDetector: Detector<'bitcoin-address'> = {
  kind: 'bitcoin-address',
  label: 'Bitcoin address',
  supersedes: ['url', 'base58', 'query-string'],
  detect: detectBitcoinAddress,
};
