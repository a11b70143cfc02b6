import { type Token, Tokenizer, Type } from 'cborg';
import {
  createScalarNode,
  createTaggedNode,
  type DataEntry,
  type DataNode,
  MAX_STRUCTURE_DEPTH,
} from './dataNode';

/** An indefinite-length container has the count `Infinity` and ends at a break token. */
function readItems(tokenizer: Tokenizer, count: number, depth: number): DataNode[] {
  const items: DataNode[] = [];
  while (items.length < count) {
    const token = tokenizer.next();
    if (token.type === Type.break && count === Infinity) break;
    items.push(readNode(tokenizer, token, depth + 1));
  }
  return items;
}

function pairItems(items: DataNode[]): DataEntry[] {
  if (items.length % 2 !== 0) throw new SyntaxError('CBOR map has a key without a value');
  return items.flatMap((key, index): DataEntry[] => {
    const value = items[index + 1];
    return index % 2 === 0 && value ? [[key, value]] : [];
  });
}

function readNode(tokenizer: Tokenizer, { type, value }: Token, depth: number): DataNode {
  if (depth > MAX_STRUCTURE_DEPTH) throw new RangeError(`CBOR depth exceeds ${MAX_STRUCTURE_DEPTH}`);
  switch (type) {
    case Type.array:
      return { type: 'array', items: readItems(tokenizer, value, depth) };
    case Type.map:
      return { type: 'map', entries: pairItems(readItems(tokenizer, 2 * value, depth)) };
    case Type.tag:
      return createTaggedNode(`tag ${value}`, readNode(tokenizer, tokenizer.next(), depth + 1));
    case Type.string:
      return { type: 'string', text: value };
    case Type.bytes:
      return { type: 'bytes', bytes: value };
    case Type.break:
      throw new SyntaxError('CBOR break outside an indefinite-length container');
    default:
      return createScalarNode(value);
  }
}

/** Reads one CBOR data item (RFC 8949). Returns null unless it takes every byte. */
export function parseCbor(bytes: Uint8Array): DataNode | null {
  const tokenizer = new Tokenizer(bytes, { allowBigInt: true, rejectInvalidUtf8: true });
  try {
    const root = readNode(tokenizer, tokenizer.next(), 0);
    return tokenizer.done() ? root : null;
  } catch {
    // The tokenizer and `readNode` throw on malformed data.
    return null;
  }
}
