import { latin1toString } from '@exodus/bytes/single-byte.js';
import { Confidence } from '@/engine/confidence';
import type { Detection, DetectOptions, Detector, InputValue } from '@/engine/detector';
import { decompressBytes } from '@/engine/shared/decompress';
import { createField } from '@/engine/shared/fields';
import { createDate, createTimeField } from '@/engine/shared/time/timeField';
import { compact } from '@/utils/compact';
import { describeDecompression } from './describeDecompression';

/** RFC 1952, section 2.3: the two identification bytes and the DEFLATE method. */
const SIGNATURE = [0x1f, 0x8b, 0x08];
const HEADER_SIZE = 10;
const FLAGS_OFFSET = 3;
const TIME_OFFSET = 4;
const EXTRA_FIELD_FLAG = 0x04;
const FILE_NAME_FLAG = 0x08;
const MAX_FILE_NAME_SIZE = 255;

function readFileName(bytes: Uint8Array, view: DataView): string | undefined {
  const flags = view.getUint8(FLAGS_OFFSET);
  if ((flags & FILE_NAME_FLAG) === 0 || bytes.length < HEADER_SIZE + 2) return undefined;
  const start = HEADER_SIZE + (flags & EXTRA_FIELD_FLAG ? 2 + view.getUint16(HEADER_SIZE, true) : 0);
  return latin1toString(bytes.subarray(start, start + MAX_FILE_NAME_SIZE)).split('\0', 1)[0];
}

function detectGzip(value: InputValue, options: DetectOptions): Detection | null {
  if (
    typeof value === 'string' ||
    value.length < HEADER_SIZE ||
    SIGNATURE.some((byte, index) => value[index] !== byte)
  )
    return null;
  const view = new DataView(value.buffer, value.byteOffset, value.length);
  const modifiedSeconds = view.getUint32(TIME_OFFSET, true);
  const description = describeDecompression(value, decompressBytes(value, 'gzip', options));
  return {
    ...description,
    confidence: Confidence.certain,
    fields: compact([
      ...description.fields,
      createField('File name', readFileName(value, view)),
      modifiedSeconds > 0 && createTimeField('Modified', createDate(modifiedSeconds * 1000), options),
    ]),
  };
}

export const gzipDetector: Detector<'gzip'> = { kind: 'gzip', label: 'Gzip', detect: detectGzip };
