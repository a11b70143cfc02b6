/** A value decoded from Protobuf, CBOR or MessagePack. Maps keep the order and duplicates of their keys. */
export type DataNode =
  | { type: 'literal'; text: string }
  | { type: 'string'; text: string }
  | { type: 'bytes'; bytes: Uint8Array }
  | { type: 'array'; items: DataNode[] }
  | { type: 'map'; entries: DataEntry[] };

export type DataEntry = [key: DataNode, value: DataNode];

/** Larger data is identified but left as bytes, because parsing and formatting it would block the screen. */
export const MAX_STRUCTURE_SIZE = 64 * 1024;
export const MAX_STRUCTURE_DEPTH = 24;

/** A number, Boolean or null, with every digit kept. JSON has no literal for NaN, infinities or undefined. */
export function createScalarNode(value: number | bigint | boolean | null | undefined): DataNode {
  const isJsonLiteral = value !== undefined && (typeof value !== 'number' || Number.isFinite(value));
  return { type: isJsonLiteral ? 'literal' : 'string', text: String(value) };
}

/** A value with a type number, shown as a map with the single key `label`. */
export function createTaggedNode(label: string, content: DataNode): DataNode {
  return { type: 'map', entries: [[{ type: 'string', text: `(${label})` }, content]] };
}
