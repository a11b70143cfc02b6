import { concatBytes } from '@noble/hashes/utils.js';
import { ByteReader } from './byteReader';

/** One DER element. `bytes` includes the tag and length, and `content` does not. */
export type DerElement = { tag: number; bytes: Uint8Array; content: Uint8Array; isTruncated: boolean };

export const DerTag = {
  integer: 0x02,
  bitString: 0x03,
  octetString: 0x04,
  oid: 0x06,
  sequence: 0x30,
  context0: 0xa0,
  context1: 0xa1,
  context3: 0xa3,
} as const;

/** More than any certificate or key structure has. */
const MAX_CHILD_COUNT = 64;
const MAX_OID_SIZE = 32;

/** Reads the element at the start of `bytes`. Unlike a schema parser, it tolerates truncation. */
export function readDerElement(bytes: Uint8Array): DerElement {
  const reader = new ByteReader(bytes);
  const tag = reader.readUnsigned(1);
  const lengthByte = reader.readUnsigned(1);
  const content = reader.readBytes(lengthByte < 0x80 ? lengthByte : reader.readUnsigned(lengthByte - 0x80));
  return { tag, bytes: bytes.subarray(0, reader.offset), content, isTruncated: reader.isTruncated };
}

export function readDerChildren(parent: DerElement | undefined): DerElement[] {
  const children: DerElement[] = [];
  let remainingBytes = parent?.content ?? new Uint8Array(0);
  while (remainingBytes.length > 0 && children.length < MAX_CHILD_COUNT) {
    const child = readDerElement(remainingBytes);
    children.push(child);
    remainingBytes = remainingBytes.subarray(child.bytes.length);
  }
  return children;
}

/** Whether `elements` starts with elements that have `tags`. */
export function startsWithTags(elements: DerElement[], tags: number[]): boolean {
  return tags.every((tag, index) => elements[index]?.tag === tag);
}

/** Returns the dotted form of `element`, or an empty string if it is not an object identifier. */
export function decodeOid(element: DerElement | undefined): string {
  if (element?.tag !== DerTag.oid || element.isTruncated || element.content.length > MAX_OID_SIZE) return '';
  return decodeOidContent(element.content);
}

/** X.690, section 8.19: base-128 numbers, of which the first combines two arcs. */
export function decodeOidContent(content: Uint8Array): string {
  const numbers: number[] = [];
  let number = 0;
  for (const byte of content) {
    number = number * 128 + (byte & 0x7f);
    if (byte >= 0x80) continue;
    numbers.push(number);
    number = 0;
  }
  const [combinedArcs = 0, ...otherArcs] = numbers;
  const firstArc = Math.min(Math.floor(combinedArcs / 40), 2);
  return [firstArc, combinedArcs - firstArc * 40, ...otherArcs].join('.');
}

export function encodeDerElement(tag: number, ...parts: Uint8Array[]): Uint8Array {
  const content = concatBytes(...parts);
  const lengthBytes: number[] = [];
  for (let length = content.length; length > 0; length >>= 8) lengthBytes.unshift(length & 0xff);
  const header = content.length < 0x80 ? [content.length] : [0x80 + lengthBytes.length, ...lengthBytes];
  return concatBytes(Uint8Array.of(tag, ...header), content);
}
