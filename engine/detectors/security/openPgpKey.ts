import { toHex } from '@exodus/bytes/hex.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { DetectOptions } from '@/engine/detector';
import { createField, createInspectableField } from '@/engine/shared/fields';
import { createTimeField } from '@/engine/shared/time/timeField';
import type { Field } from '@/types/field';
import { compact } from '@/utils/compact';
import { ByteReader } from './byteReader';
import { decodeOidContent } from './der';
import { calculateLegacyDigest } from './digests';
import type { KeyInfo } from './keyInfo';
import { CURVE_NAMES } from './oidNames';

/** `isEncrypted` applies only to a private key. */
type OpenPgpKey = {
  key: KeyInfo;
  userId?: string;
  isEncrypted: boolean;
  isTruncated: boolean;
  fields: Field[];
};

type Packet = { type: number; body: Uint8Array };

const PacketType = { privateKey: 5, publicKey: 6, userId: 13 } as const;
const MAX_PACKET_COUNT = 1000;
const KEY_VERSION = 4;

/** The algorithms of primary keys (RFC 9580, section 5.5.5), with the count of their public integers. */
const ALGORITHMS: Record<number, { name: string; hasCurve: boolean; integerCount: number }> = {
  1: { name: 'RSA', hasCurve: false, integerCount: 2 },
  17: { name: 'DSA', hasCurve: false, integerCount: 4 },
  19: { name: 'ECDSA', hasCurve: true, integerCount: 1 },
  22: { name: 'EdDSA', hasCurve: true, integerCount: 1 },
};

/** RFC 9580, section 4.2. */
function readPacket(reader: ByteReader): Packet {
  const header = reader.readUnsigned(1);
  const isLegacyFormat = (header & 0x40) === 0;
  if (isLegacyFormat)
    return { type: (header >> 2) & 0x0f, body: reader.readPrefixedBytes(1 << (header & 3)) };

  const type = header & 0x3f;
  const lengthByte = reader.readUnsigned(1);
  if (lengthByte === 255) return { type, body: reader.readPrefixedBytes(4) };
  const length = lengthByte < 192 ? lengthByte : (lengthByte - 192) * 256 + reader.readUnsigned(1) + 192;
  return { type, body: reader.readBytes(length) };
}

/** Skips one multiprecision integer and returns its size in bits. */
function skipInteger(reader: ByteReader): number {
  const bitCount = reader.readUnsigned(2);
  reader.readBytes(Math.ceil(bitCount / 8));
  return bitCount;
}

function calculateFingerprint(publicPart: Uint8Array): string {
  const header = Uint8Array.of(0x99, publicPart.length >> 8, publicPart.length & 0xff);
  return toHex(calculateLegacyDigest('sha1', concatBytes(header, publicPart))).toUpperCase();
}

/** Reads the primary key of a key block. Returns null unless it is a version 4 key of a known algorithm. */
export function readOpenPgpKey(bytes: Uint8Array, options: DetectOptions): OpenPgpKey | null {
  const packetReader = new ByteReader(bytes);
  const packets: Packet[] = [];
  while (packetReader.hasMore && packets.length < MAX_PACKET_COUNT) packets.push(readPacket(packetReader));
  const [keyPacket] = packets;
  if (keyPacket?.type !== PacketType.publicKey && keyPacket?.type !== PacketType.privateKey) return null;

  const reader = new ByteReader(keyPacket.body);
  const version = reader.readUnsigned(1);
  const createdAt = new Date(reader.readUnsigned(4) * 1000);
  const algorithm = ALGORITHMS[reader.readUnsigned(1)];
  if (version !== KEY_VERSION || !algorithm) return null;

  const curve = algorithm.hasCurve ? CURVE_NAMES[decodeOidContent(reader.readPrefixedBytes(1))] : undefined;
  const [bitCount] = Array.from({ length: algorithm.integerCount }, () => skipInteger(reader));
  const fingerprint = reader.isTruncated
    ? null
    : calculateFingerprint(keyPacket.body.subarray(0, reader.offset));
  const userIdPacket = packets.find(({ type }) => type === PacketType.userId);
  const userId = userIdPacket && utf8toStringLoose(userIdPacket.body);
  return {
    key: { algorithm: algorithm.name, curve, bitCount: algorithm.hasCurve ? undefined : bitCount },
    userId,
    isEncrypted: reader.readUnsigned(1) !== 0,
    isTruncated: packetReader.isTruncated,
    fields: compact([
      createInspectableField('User ID', userId),
      createField('Fingerprint', fingerprint),
      createField('Key ID', fingerprint?.slice(-16)),
      createTimeField('Created', createdAt, options),
    ]),
  };
}
