import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { MAX_STRUCTURE_SIZE } from './dataNode';
import { describeStructure } from './describeStructure';
import { isPlausibleContainer } from './structureEvidence';

const MIN_SIZE = 4;

/** Whether `initialByte` starts a fixmap or fixarray, or an array or map with a 16-bit or 32-bit count. */
function startsContainer(initialByte: number): boolean {
  return (initialByte >= 0x81 && initialByte <= 0x9f) || (initialByte >= 0xdc && initialByte <= 0xdf);
}

function detectMsgpack(value: InputValue): Detection | null {
  if (
    typeof value === 'string' ||
    value.length < MIN_SIZE ||
    value.length > MAX_STRUCTURE_SIZE ||
    !startsContainer(value[0] ?? 0)
  )
    return null;
  const { parseMsgpack } = require('./parseMsgpack') as typeof import('./parseMsgpack');
  const root = parseMsgpack(value);
  if (!root || !isPlausibleContainer(root)) return null;
  return { ...describeStructure(root, value.length), confidence: Confidence.likely };
}

export const msgpackDetector: Detector<'msgpack'> = {
  kind: 'msgpack',
  label: 'MessagePack',
  detect: detectMsgpack,
};
