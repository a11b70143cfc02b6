import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { MAX_STRUCTURE_SIZE } from './dataNode';
import { describeOversizedStructure, describeStructure } from './describeStructure';
import { isPlausibleContainer } from './structureEvidence';

/** The initial bytes of arrays, maps and tags. */
const CONTAINER_RANGE = { min: 0x81, max: 0xdb };
const MIN_SIZE = 4;

/** Tagged structures (RFC 9052, RFC 8392, RFC 8949) whose first bytes are evidence enough. */
const KNOWN_PREFIXES: [prefix: number[], name: string][] = [
  [[0xd2, 0x84], 'COSE signed message'],
  [[0xd1, 0x84], 'COSE authenticated message'],
  [[0xd0, 0x83], 'COSE encrypted message'],
  [[0xd8, 0x3d], 'CBOR Web Token'],
  [[0xd9, 0xd9, 0xf7], 'Self-described data'],
];

function detectCbor(value: InputValue): Detection | null {
  if (typeof value === 'string' || value.length < MIN_SIZE) return null;
  const initialByte = value[0] ?? 0;
  if (initialByte < CONTAINER_RANGE.min || initialByte > CONTAINER_RANGE.max) return null;
  const { parseCbor, startsAsCbor } = require('./parseCbor') as typeof import('./parseCbor');
  if (value.length > MAX_STRUCTURE_SIZE)
    return startsAsCbor(value) ? describeOversizedStructure(value.length) : null;

  const root = parseCbor(value);
  const name = KNOWN_PREFIXES.find(([prefix]) => prefix.every((byte, index) => value[index] === byte))?.[1];
  if (!root || (name === undefined && !isPlausibleContainer(root))) return null;

  const description = describeStructure(root, value.length);
  return { ...description, confidence: Confidence.likely, headline: name ?? description.headline };
}

export const cborDetector: Detector<'cbor'> = { kind: 'cbor', label: 'CBOR', detect: detectCbor };
