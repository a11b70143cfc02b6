import { toHex } from '@exodus/bytes/hex.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createChecksumVerdict } from '@/engine/shared/notices';
import { compact } from '@/utils/compact';

/** Also as a CAIP-10 account, or an EIP-681 URI without a function call or parameters. */
const ADDRESS_PATTERN = /^(?:ethereum:|eip155:(\d{1,12}):)?0x([\da-f]{40})(?:@(\d{1,12}))?$/i;

/** EIP-55: a letter is upper case if the same digit of the lower-case address's hash is 8 or more. */
function applyChecksumCase(hex: string): string {
  const { keccak_256: keccak256 } =
    require('@noble/hashes/sha3.js') as typeof import('@noble/hashes/sha3.js');
  const lowerCaseHex = hex.toLowerCase();
  const hash = toHex(keccak256(utf8fromString(lowerCaseHex)));
  return lowerCaseHex.replace(/[a-f]/g, (letter, index: number) =>
    hash.charAt(index) >= '8' ? letter.toUpperCase() : letter,
  );
}

function detectEthereumAddress(value: InputValue): Detection | null {
  const [, accountChainId, hex, uriChainId] =
    (typeof value === 'string' && ADDRESS_PATTERN.exec(value)) || [];
  if (hex === undefined) return null;
  const chainId = accountChainId ?? uriChainId;
  const hasChecksum = /[a-f]/.test(hex) && /[A-F]/.test(hex);
  const checksummedHex = applyChecksumCase(hex);
  const isMistyped = hasChecksum && hex !== checksummedHex;
  return {
    confidence: hasChecksum ? Confidence.certain : Confidence.likely,
    verdict: hasChecksum ? createChecksumVerdict(!isMistyped) : undefined,
    headline: /^0+$/.test(hex) ? 'Zero address' : `0x${hex.slice(0, 6)}…${hex.slice(-4)}`,
    details: hasChecksum ? [] : ['no checksum'],
    fields: compact([
      createField('Address', `0x${hex}`),
      // A mistyped address is not offered with a fresh checksum, which a wallet would then accept.
      !hasChecksum && createField('With checksum (EIP-55)', `0x${checksummedHex}`),
      createField('Network', chainId === undefined ? 'Any Ethereum-compatible chain' : `Chain ID ${chainId}`),
    ]),
  };
}

export const ethereumAddressDetector: Detector<'ethereum-address'> = {
  kind: 'ethereum-address',
  label: 'Ethereum address',
  supersedes: ['url', 'hash', 'hex'],
  detect: detectEthereumAddress,
};
