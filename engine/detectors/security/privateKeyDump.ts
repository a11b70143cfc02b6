import type { PrivateKeyInfo } from './privateKeyFormats';

/** `hexLines` are the indented lines that hold the numbers of the key. */
type PrivateKeyDump = { info: PrivateKeyInfo; hexLines: string[] };

/** "Private-Key: (2048 bit, 2 primes)" or "ED25519 Private-Key:". */
const DUMP_HEADER = /^ {0,40}(?:(\w{1,20}) )?Private-Key:(?: \((\d{1,5}) bit|$)/m;
const HEX_LINE = /^ {1,40}[\da-f]{2}:[\da-f:]{2,}$/gm;

function findAlgorithm(text: string): string {
  if (text.includes('modulus:')) return 'RSA';
  if (text.includes('ASN1 OID:')) return 'EC';
  return /^ *Q:/m.test(text) ? 'DSA' : 'Unknown type';
}

/** Reads the numbers of a private key as `openssl pkey -text` prints them. Returns null if `text` has none. */
export function readPrivateKeyDump(text: string): PrivateKeyDump | null {
  const header = text.includes('Private-Key:') ? DUMP_HEADER.exec(text) : null;
  const hexLines = header && text.slice(header.index).match(HEX_LINE);
  if (!header || !hexLines) return null;
  const [, statedAlgorithm, bitCount] = header;
  const key = {
    algorithm: statedAlgorithm?.replace(/^ED/, 'Ed') ?? findAlgorithm(text),
    bitCount: bitCount === undefined ? undefined : Number(bitCount),
  };
  return {
    info: { format: 'OpenSSL text', key, isEncrypted: false, isTruncated: false, fields: [] },
    hexLines: hexLines.map((line) => line.trim()),
  };
}
