import { decodeReadableText } from '@/engine/shared/readableText';
import { createScalarNode, type DataEntry, type DataNode, MAX_STRUCTURE_DEPTH } from './dataNode';

export type ProtobufField = { number: number; value: DataNode };

type Reader = { bytes: Uint8Array; offset: number };

const WireType = { varint: 0, fixed64: 1, lengthDelimited: 2, fixed32: 5 } as const;
const MAX_VARINT_SIZE = 10;
/** The format allows 2^29 - 1, but numbers above this are far more frequent in random bytes than in schemas. */
const MAX_FIELD_NUMBER = 2047;
/** The tag of a length-delimited field 1 is a line feed, so such a message can look like text. */
const LINE_FEED = 0x0a;
const SAMPLE_FIELD_COUNT = 200;

function readVarint(reader: Reader): bigint | null {
  let value = 0n;
  for (let index = 0; index < MAX_VARINT_SIZE; index += 1) {
    const byte = reader.bytes[reader.offset];
    if (byte === undefined) return null;
    reader.offset += 1;
    value |= BigInt(byte & 0x7f) << BigInt(7 * index);
    if (byte < 0x80) return value >> 64n === 0n ? value : null;
  }
  return null;
}

function readBytes(reader: Reader, size: number): Uint8Array | null {
  if (size > reader.bytes.length - reader.offset) return null;
  reader.offset += size;
  return reader.bytes.subarray(reader.offset - size, reader.offset);
}

/** A fixed-width field is a float if that reading has an everyday magnitude, and otherwise an integer. */
function createFixedWidthNode(bytes: Uint8Array): DataNode {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const isSingle = bytes.length === 4;
  const float = isSingle ? Number(view.getFloat32(0, true).toPrecision(7)) : view.getFloat64(0, true);
  if (Math.abs(float) > 1e-7 && Math.abs(float) < 1e12) return createScalarNode(float);
  return createScalarNode(isSingle ? view.getUint32(0, true) : view.getBigUint64(0, true));
}

function createDelimitedNode(bytes: Uint8Array, depth: number): DataNode {
  const readableText = decodeReadableText(bytes);
  const text = readableText?.encoding === 'UTF-8' ? readableText.text : null;
  const canBeMessage = (text === null || bytes[0] === LINE_FEED) && depth < MAX_STRUCTURE_DEPTH;
  const fields = canBeMessage ? parseProtobuf(bytes, depth + 1) : null;
  if (fields) return createMessageNode(fields);
  return text === null ? { type: 'bytes', bytes } : { type: 'string', text };
}

function readValue(reader: Reader, wireType: number, depth: number): DataNode | null {
  if (wireType === WireType.fixed32 || wireType === WireType.fixed64) {
    const bytes = readBytes(reader, wireType === WireType.fixed32 ? 4 : 8);
    return bytes && createFixedWidthNode(bytes);
  }
  const varint =
    wireType === WireType.varint || wireType === WireType.lengthDelimited ? readVarint(reader) : null;
  if (varint === null) return null;
  if (wireType === WireType.varint) return createScalarNode(BigInt.asIntN(64, varint));
  const bytes = readBytes(reader, Number(varint));
  return bytes && createDelimitedNode(bytes, depth);
}

/** Groups `fields` by number. A repeated field becomes an array. */
export function createMessageNode(fields: ProtobufField[]): DataNode {
  const valuesByNumber = new Map<number, DataNode[]>();
  for (const { number, value } of fields) {
    const values = valuesByNumber.get(number) ?? [];
    values.push(value);
    valuesByNumber.set(number, values);
  }
  const entries = [...valuesByNumber].map(([number, items]): DataEntry => [
    createScalarNode(number),
    items.length === 1 && items[0] ? items[0] : { type: 'array', items },
  ]);
  return { type: 'map', entries };
}

function readField(reader: Reader, depth: number): ProtobufField | null {
  const tag = Number(readVarint(reader) ?? 0);
  const number = Math.floor(tag / 8);
  const value = number >= 1 && number <= MAX_FIELD_NUMBER ? readValue(reader, tag % 8, depth) : null;
  return value && { number, value };
}

function readFields(bytes: Uint8Array, depth: number, maxCount: number): ProtobufField[] | null {
  const reader = { bytes, offset: 0 };
  const fields: ProtobufField[] = [];
  while (reader.offset < bytes.length && fields.length < maxCount) {
    const field = readField(reader, depth);
    if (!field) return null;
    fields.push(field);
  }
  return fields;
}

/** Reads the Protocol Buffers wire format without a schema. Returns null unless every byte is in a field. */
export function parseProtobuf(bytes: Uint8Array, depth = 0): ProtobufField[] | null {
  return readFields(bytes, depth, Infinity);
}

/** Reads only the first fields of a large message, and no nested messages. Returns null if one is malformed. */
export function parseFirstFields(bytes: Uint8Array): ProtobufField[] | null {
  return readFields(bytes, MAX_STRUCTURE_DEPTH, SAMPLE_FIELD_COUNT);
}
