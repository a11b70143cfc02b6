import { toHex } from '@exodus/bytes/hex.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { Confidence } from '@/engine/confidence';
import type { Detection, NestedValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createMember } from '@/engine/shared/members/members';
import { createWarning } from '@/engine/shared/notices';
import { decodeReadableText } from '@/engine/shared/readableText';
import { compact } from '@/utils/compact';
import { formatCount, formatInteger } from '@/utils/format';
import { type DataNode, MAX_STRUCTURE_SIZE } from './dataNode';

const INDENT = '  ';
const MAX_MEMBER_COUNT = 1000;
/** Unix time in seconds or milliseconds between 2001 and 2033. */
const TIMESTAMP = /^1\d{9}(?:\d{3})?$/;

/** Byte strings use the diagnostic notation of CBOR (RFC 8949, section 8). */
function formatKey(node: DataNode): string {
  if (node.type === 'bytes') return `h'${toHex(node.bytes)}'`;
  return 'text' in node ? node.text : `(${node.type})`;
}

function formatBlock(open: string, lines: string[], close: string, indent: string): string {
  if (lines.length === 0) return open + close;
  return `${open}\n${indent}${INDENT}${lines.join(`,\n${indent}${INDENT}`)}\n${indent}${close}`;
}

function formatAsJson(node: DataNode, indent: string): string {
  const childIndent = indent + INDENT;
  switch (node.type) {
    case 'literal':
      return node.text;
    case 'array':
      return formatBlock(
        '[',
        node.items.map((item) => formatAsJson(item, childIndent)),
        ']',
        indent,
      );
    case 'map':
      return formatBlock(
        '{',
        node.entries.map(
          ([key, value]) => `${JSON.stringify(formatKey(key))}: ${formatAsJson(value, childIndent)}`,
        ),
        '}',
        indent,
      );
    default:
      return JSON.stringify(formatKey(node));
  }
}

/** Appends the strings, byte strings and timestamps in `node` to `members`, up to one more than the limit. */
function collectMembers(node: DataNode, path: string, members: NestedValue[]): void {
  if (members.length > MAX_MEMBER_COUNT) return;
  if (node.type === 'array') {
    node.items.forEach((item, index) => collectMembers(item, `${path}[${index}]`, members));
  } else if (node.type === 'map') {
    for (const [key, value] of node.entries)
      collectMembers(value, path === '' ? formatKey(key) : `${path}.${formatKey(key)}`, members);
  } else if (node.type === 'bytes') {
    const text = decodeReadableText(node.bytes)?.text;
    members.push({ ...createMember(path, text ?? ''), value: text ?? node.bytes });
  } else if (node.type === 'string' || TIMESTAMP.test(node.text)) {
    members.push(createMember(path, node.text));
  }
}

/** The spellings of a secret member in the formatted content, which the engine cannot derive from its value. */
function listSecretSpellings({ value }: NestedValue): string[] {
  return typeof value === 'string'
    ? [JSON.stringify(value).slice(1, -1), toHex(utf8fromStringLoose(value))]
    : [toHex(value)];
}

/** The parts of a detection that Protobuf, CBOR and MessagePack share. */
export function describeStructure(root: DataNode, size: number): Omit<Detection, 'confidence'> {
  const members: NestedValue[] = [];
  collectMembers(root, '', members);
  return {
    headline:
      root.type === 'map'
        ? `Map with ${formatCount(root.entries.length, 'key')}`
        : `Array of ${formatCount(root.type === 'array' ? root.items.length : 1, 'item')}`,
    fields: compact([
      createField('Structure', formatAsJson(root, ''), { format: 'json', isContent: true }),
      createField('Size', formatCount(size, 'byte')),
    ]),
    notices:
      members.length > MAX_MEMBER_COUNT
        ? [createWarning(`Only the first ${formatInteger(MAX_MEMBER_COUNT)} values were inspected`)]
        : [],
    nestedValues: members.slice(0, MAX_MEMBER_COUNT),
    secrets: members.filter((member) => member.isSecret).flatMap(listSecretSpellings),
  };
}

/** For data above `MAX_STRUCTURE_SIZE` whose first bytes fit the format. */
export function describeOversizedStructure(size: number): Detection {
  return {
    confidence: Confidence.likely,
    verdict: createWarning(`Too large to decode (${MAX_STRUCTURE_SIZE / 1024} KB max)`),
    headline: formatCount(size, 'byte'),
    fields: compact([createField('Size', formatCount(size, 'byte'))]),
  };
}
