import { latin1toString } from '@exodus/bytes/single-byte.js';
import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { MAX_STRUCTURE_SIZE } from './dataNode';
import { describeOversizedStructure, describeStructure } from './describeStructure';
import { isPlausibleContainer } from './structureEvidence';

const MIN_SIZE = 4;
const SAMPLE_SIZE = 1024;
/** The byte before a string of up to 31 bytes is this base plus its size. */
const FIXSTR_BASE = 0xa0;
const MIN_SHORT_STRING_COUNT = 4;

/** Whether `initialByte` starts a fixmap or fixarray, or an array or map with a 16-bit or 32-bit count. */
function startsContainer(initialByte: number): boolean {
  return (initialByte >= 0x81 && initialByte <= 0x9f) || (initialByte >= 0xdc && initialByte <= 0xdf);
}

/** Whether the first bytes have several words that each follow their own size, as keys do. */
function hasShortStrings(bytes: Uint8Array): boolean {
  const candidates = latin1toString(bytes.subarray(0, SAMPLE_SIZE)).match(/[\xa3-\xbf]\w+/g) ?? [];
  const strings = candidates.filter((text) => text.length > text.charCodeAt(0) - FIXSTR_BASE);
  return strings.length >= MIN_SHORT_STRING_COUNT;
}

function detectMsgpack(value: InputValue): Detection | null {
  if (typeof value === 'string' || value.length < MIN_SIZE || !startsContainer(value[0] ?? 0)) return null;
  if (value.length > MAX_STRUCTURE_SIZE)
    return hasShortStrings(value) ? describeOversizedStructure(value.length) : null;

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
