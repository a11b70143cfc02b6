import { decode, ExtData } from '@msgpack/msgpack';
import { createDate } from '@/engine/shared/time/timeField';
import { formatIsoTime } from '@/utils/time';
import { createScalarNode, createTaggedNode, type DataNode, MAX_STRUCTURE_DEPTH } from './dataNode';

/** The decoder returns maps as objects, so an integer key arrives as its digits. */
function createKeyNode(key: string): DataNode {
  return { type: /^-?\d+$/.test(key) ? 'literal' : 'string', text: key };
}

function createNode(value: unknown): DataNode {
  if (typeof value === 'string') return { type: 'string', text: value };
  if (typeof value === 'number' || typeof value === 'bigint' || typeof value === 'boolean')
    return createScalarNode(value);
  if (value === null || value === undefined) return createScalarNode(null);
  if (value instanceof Uint8Array) return { type: 'bytes', bytes: value };
  if (value instanceof ExtData) return createTaggedNode(`extension ${value.type}`, createNode(value.data));
  if (value instanceof Date)
    return createDate(value.getTime())
      ? { type: 'string', text: formatIsoTime(value) }
      : createScalarNode(NaN);
  if (Array.isArray(value)) return { type: 'array', items: value.map(createNode) };
  return {
    type: 'map',
    entries: Object.entries(value).map(([key, item]) => [createKeyNode(key), createNode(item)]),
  };
}

function decodeValue(bytes: Uint8Array): unknown {
  try {
    // The decoder allocates an array before it reads the items, and each item takes at least a byte.
    return decode(bytes, { useBigInt64: true, maxDepth: MAX_STRUCTURE_DEPTH, maxArrayLength: bytes.length });
  } catch {
    // The decoder throws on malformed data and on bytes after the value.
    return undefined;
  }
}

/** Reads one MessagePack value. Returns null unless it takes every byte. */
export function parseMsgpack(bytes: Uint8Array): DataNode | null {
  const value = decodeValue(bytes);
  return value === undefined ? null : createNode(value);
}
