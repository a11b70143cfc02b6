import { fromBase58 } from '@exodus/bytes/base58.js';
import { toHex } from '@exodus/bytes/hex.js';
import { sha256 } from '@noble/hashes/sha2.js';
// The Bech32 decoder of @exodus/bytes returns only bytes, and a witness version is a 5-bit word.
import { bech32, bech32m } from '@scure/base';

/** `payloadHex` is the hash or witness program. It is absent if the checksum is wrong. */
type BitcoinAddress = { type: string; network: string; encoding: string; payloadHex?: string };

const BASE58_BYTE_COUNT = 25;
const CHECKSUM_BYTE_COUNT = 4;

const LEGACY_VERSIONS: Record<number, Pick<BitcoinAddress, 'type' | 'network'>> = {
  0x00: { type: 'P2PKH', network: 'mainnet' },
  0x05: { type: 'P2SH', network: 'mainnet' },
  0x6f: { type: 'P2PKH', network: 'testnet' },
  0xc4: { type: 'P2SH', network: 'testnet' },
};
const NETWORKS_BY_PREFIX: Record<string, string> = { bc: 'mainnet', tb: 'testnet', bcrt: 'regtest' };

/** Decodes `text`, which must use the Base58 alphabet. Null if its length or version is not Bitcoin's. */
export function decodeLegacyAddress(text: string): BitcoinAddress | null {
  const bytes = fromBase58(text);
  const version = LEGACY_VERSIONS[bytes[0] ?? -1];
  if (version === undefined || bytes.length !== BASE58_BYTE_COUNT) return null;
  const data = bytes.subarray(0, -CHECKSUM_BYTE_COUNT);
  const isValid = toHex(sha256(sha256(data))).startsWith(toHex(bytes.subarray(-CHECKSUM_BYTE_COUNT)));
  return { ...version, encoding: 'Base58Check', payloadHex: isValid ? toHex(data.subarray(1)) : undefined };
}

/** Null if BIP 141 forbids a program of `byteCount` bytes in `version`. */
function getWitnessType(version: number, byteCount: number): string | null {
  if (version > 16 || byteCount < 2 || byteCount > 40) return null;
  if (version === 0) return { 20: 'P2WPKH', 32: 'P2WSH' }[byteCount] ?? null;
  return version === 1 && byteCount === 32 ? 'P2TR (Taproot)' : `SegWit version ${version}`;
}

/** BIP 350: witness version 0, written `q`, uses Bech32, and later versions use Bech32m. */
export function decodeSegwitAddress(text: string): BitcoinAddress | null {
  const [prefix = '', data = ''] = text.toLowerCase().split('1');
  const network = NETWORKS_BY_PREFIX[prefix];
  if (network === undefined) return null;
  const [codec, encoding] = data.startsWith('q') ? [bech32, 'Bech32'] : [bech32m, 'Bech32m'];
  const decoded = codec.decodeUnsafe(text);
  if (!decoded) return { type: 'SegWit', network, encoding };

  const [version = 0, ...programWords] = decoded.words;
  const program = codec.fromWordsUnsafe(programWords);
  if (!program) return null;
  const type = getWitnessType(version, program.length);
  return type === null ? null : { type, network, encoding, payloadHex: toHex(program) };
}
