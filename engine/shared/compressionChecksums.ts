import { crc32 } from '@exodus/bytes/crc.js';

const ADLER_MODULUS = 65521;

function encodeUint32(value: number, isLittleEndian: boolean): Uint8Array {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, value, isLittleEndian);
  return bytes;
}

/** The CRC-32 of `bytes` as a gzip trailer stores it (RFC 1952). */
export function encodeCrc32(bytes: Uint8Array): Uint8Array {
  return encodeUint32(crc32(bytes), true);
}

/** The Adler-32 of `bytes` as a zlib trailer stores it (RFC 1950). */
export function encodeAdler32(bytes: Uint8Array): Uint8Array {
  let lowSum = 1;
  let highSum = 0;
  for (let index = 0; index < bytes.length; index += 1) {
    lowSum = (lowSum + (bytes[index] ?? 0)) % ADLER_MODULUS;
    highSum = (highSum + lowSum) % ADLER_MODULUS;
  }
  return encodeUint32(highSum * 0x10000 + lowSum, false);
}
