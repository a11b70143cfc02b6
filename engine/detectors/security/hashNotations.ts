import { fromHex } from '@exodus/bytes/hex.js';
import { decodeBase64 } from '@/engine/shared/base64';

/** A digest with what its notation adds. `algorithm` is as written, such as "sha256" or "SHA2-256". */
export type Digest = { bytes: Uint8Array; algorithm?: string; fileName?: string };

const ALGORITHM = String.raw`(md5|sha[\d-]{1,6}|blake[23][\w-]{0,5}|ripemd-?160)`;
const HEX = String.raw`([\da-f]{32,128}|[\da-f]{2}(?::[\da-f]{2}){15,63})`;

/** Ethereum tools put `0x` before a 256-bit hash. With 160 bits, that notation is an address. */
const BARE_PATTERN = new RegExp(`^(?:0x(?=.{64}$))?${HEX}$`, 'i');
/** OCI digests, webhook signatures, and the fingerprints that OpenSSL and keytool print. */
const PREFIXED_HEX_PATTERN = new RegExp(`^${ALGORITHM}(?: fingerprint)?[:=-] ?${HEX}$`, 'i');
/** Subresource Integrity, certificate pins, SSH fingerprints and the HTTP Digest header. */
const PREFIXED_BASE64_PATTERN = new RegExp(`^${ALGORITHM}[:=/-]([a-z\\d+/]{22,86}={0,2})$`, 'i');
/** The output of BSD tools and `openssl dgst`. */
const TAGGED_LINE_PATTERN = new RegExp(`^${ALGORITHM} ?\\((.{1,1024})\\) ?= ${HEX}$`, 'i');
/** The output of `sha256sum`, where an asterisk marks binary mode. */
const CHECKSUM_LINE_PATTERN = /^([\da-f]{32,128}) [ *](\S.{0,1024})$/i;

function createHexDigest(hex: string | undefined, attributes: Omit<Digest, 'bytes'> = {}): Digest | null {
  const digits = hex?.replaceAll(':', '');
  return digits !== undefined && digits.length % 2 === 0 ? { bytes: fromHex(digits), ...attributes } : null;
}

/** Parses one `line` in any notation that tools print. The size of the digest is not checked. */
export function parseDigest(line: string): Digest | null {
  const bareHex = BARE_PATTERN.exec(line);
  if (bareHex) return createHexDigest(bareHex[1]);

  const checksumLine = CHECKSUM_LINE_PATTERN.exec(line);
  if (checksumLine) return createHexDigest(checksumLine[1], { fileName: checksumLine[2] });

  const taggedLine = TAGGED_LINE_PATTERN.exec(line);
  if (taggedLine)
    return createHexDigest(taggedLine[3], { algorithm: taggedLine[1], fileName: taggedLine[2] });

  const prefixedHex = PREFIXED_HEX_PATTERN.exec(line);
  if (prefixedHex) return createHexDigest(prefixedHex[2], { algorithm: prefixedHex[1] });

  const [, algorithm, base64] = PREFIXED_BASE64_PATTERN.exec(line) ?? [];
  const bytes = base64 === undefined ? null : decodeBase64(base64);
  return bytes && { bytes, algorithm };
}
