import { toHex } from '@exodus/bytes/hex.js';
import { Token, Tokenizer, Type } from 'cborg';
import {
  createScalarNode,
  createTaggedNode,
  type DataEntry,
  type DataNode,
  MAX_STRUCTURE_DEPTH,
} from './dataNode';

/** `tokenizer` reads `bytes`. Both are replaced to skip a byte that the tokenizer rejects. */
type Reader = { bytes: Uint8Array; tokenizer: Tokenizer };

const INDEFINITE_BYTES = 0x5f;
const INDEFINITE_TEXT = 0x7f;
const BignumTag = { positive: 2, negative: 3 } as const;
/** Conversion to decimal takes quadratic time. */
const MAX_BIGNUM_SIZE = 64;
const SAMPLE_TOKEN_COUNT = 200;

function createReader(bytes: Uint8Array): Reader {
  return { bytes, tokenizer: new Tokenizer(bytes, { allowBigInt: true, rejectInvalidUtf8: true }) };
}

/** Joins the chunks of an indefinite-length string, which the tokenizer does not support. */
function readChunkedString(reader: Reader, type: Type): Token {
  Object.assign(reader, createReader(reader.bytes.subarray(reader.tokenizer.pos() + 1)));
  const chunks: Token[] = [];
  for (let chunk = reader.tokenizer.next(); chunk.type !== Type.break; chunk = reader.tokenizer.next()) {
    if (chunk.type !== type)
      throw new SyntaxError(`CBOR ${type.name} has a chunk of type ${chunk.type.name}`);
    chunks.push(chunk);
  }
  const values = chunks.map((chunk) => chunk.value);
  return new Token(
    type,
    type === Type.string ? values.join('') : Uint8Array.from(values.flatMap((bytes) => [...bytes])),
  );
}

function readToken(reader: Reader): Token {
  const initialByte = reader.bytes[reader.tokenizer.pos()];
  if (initialByte === INDEFINITE_BYTES) return readChunkedString(reader, Type.bytes);
  if (initialByte === INDEFINITE_TEXT) return readChunkedString(reader, Type.string);
  return reader.tokenizer.next();
}

/** An indefinite-length container has the count `Infinity` and ends at a break token. */
function readItems(reader: Reader, count: number, depth: number): DataNode[] {
  const items: DataNode[] = [];
  while (items.length < count) {
    const token = readToken(reader);
    if (token.type === Type.break && count === Infinity) break;
    items.push(readNode(reader, token, depth + 1));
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

function applyTag(tag: number, content: DataNode): DataNode {
  const isBignum = tag === BignumTag.positive || tag === BignumTag.negative;
  if (!isBignum || content.type !== 'bytes' || content.bytes.length > MAX_BIGNUM_SIZE)
    return createTaggedNode(`tag ${tag}`, content);
  const magnitude = BigInt(`0x0${toHex(content.bytes)}`);
  return createScalarNode(tag === BignumTag.positive ? magnitude : -1n - magnitude);
}

function readNode(reader: Reader, { type, value }: Token, depth: number): DataNode {
  if (depth > MAX_STRUCTURE_DEPTH) throw new RangeError(`CBOR depth exceeds ${MAX_STRUCTURE_DEPTH}`);
  switch (type) {
    case Type.array:
      return { type: 'array', items: readItems(reader, value, depth) };
    case Type.map:
      return { type: 'map', entries: pairItems(readItems(reader, 2 * value, depth)) };
    case Type.tag:
      return applyTag(value, readNode(reader, readToken(reader), depth + 1));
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
  const reader = createReader(bytes);
  try {
    const root = readNode(reader, readToken(reader), 0);
    return reader.tokenizer.done() ? root : null;
  } catch {
    // The tokenizer and `readNode` throw on malformed data.
    return null;
  }
}

/** Whether the first tokens of `bytes` are well-formed and include a word. */
export function startsAsCbor(bytes: Uint8Array): boolean {
  const { tokenizer } = createReader(bytes);
  let hasWord = false;
  try {
    for (let count = 0; count < SAMPLE_TOKEN_COUNT && !tokenizer.done(); count += 1) {
      const { type, value } = tokenizer.next();
      hasWord ||= type === Type.string && /^\w{2,64}$/.test(value);
    }
  } catch {
    // The tokenizer throws on malformed data.
    return false;
  }
  return hasWord;
}
