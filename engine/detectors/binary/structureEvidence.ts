import { hasControlCharacter } from '@/engine/shared/readableText';
import type { DataNode } from './dataNode';

/**
 * A point is about the evidence of one printable byte. Random bytes reach this score and parse completely less
 * than once in 100,000 times.
 */
const MIN_SCORE = 5;
const TEXT_KEY_SCORE = 4;
const INTEGER_KEY_SCORE = 2;
const MIN_TEXT_LENGTH = 2;

function scoreKey(key: DataNode): number {
  if (key.type === 'literal') return /^-?1?\d$/.test(key.text) ? INTEGER_KEY_SCORE : 0;
  return key.type === 'string' && /^[\w@$][ -~]*$/.test(key.text) ? TEXT_KEY_SCORE + key.text.length : 0;
}

/** Adds up `scoreNode` over `node` and the values in it. */
function sumScores(node: DataNode, scoreNode: (node: DataNode) => number): number {
  let children: DataNode[] = [];
  if (node.type === 'array') children = node.items;
  if (node.type === 'map') children = node.entries.map(([, value]) => value);
  return children.reduce((sum, child) => sum + sumScores(child, scoreNode), scoreNode(node));
}

function scoreKeys(node: DataNode): number {
  return node.type === 'map' ? node.entries.reduce((sum, [key]) => sum + scoreKey(key), 0) : 0;
}

/** Lenient decoders turn invalid UTF-8 into control, replacement or unassigned characters. */
function scoreText(node: DataNode): number {
  if (node.type !== 'string' || node.text.length < MIN_TEXT_LENGTH || hasControlCharacter(node.text))
    return 0;
  return /[\ud800-\udfff\ufffd]/.test(node.text) ? 0 : node.text.length;
}

export function countPrintableCharacters(root: DataNode): number {
  return sumScores(root, scoreText);
}

/** Whether `node` is a map or array whose content random bytes would not produce. */
export function isPlausibleContainer(node: DataNode): boolean {
  return (
    (node.type === 'map' || node.type === 'array') &&
    countPrintableCharacters(node) + sumScores(node, scoreKeys) >= MIN_SCORE
  );
}
