import type { Detection, InputValue } from '@/engine/detector';
import { describeDecodedBytes } from '@/engine/shared/decodedOutput';
import type { DecompressionResult, DecompressionStatus } from '@/engine/shared/decompress';
import { createField } from '@/engine/shared/fields';
import { createError, createWarning } from '@/engine/shared/notices';
import { removePartialCharacter } from '@/engine/shared/readableText';
import type { Notice } from '@/types/notice';
import { compact } from '@/utils/compact';
import { formatCount, formatInteger } from '@/utils/format';

type DecompressionDescription = Omit<Detection, 'confidence'> & { output: InputValue };

const NOTICES_BY_STATUS: Record<DecompressionStatus, Notice | null> = {
  complete: null,
  truncated: createWarning('Truncated: the end of the data is missing'),
  corrupt: createError('Corrupt: decoding stopped at invalid data'),
  checksumMismatch: createError('Checksum is wrong or missing: the data may be corrupt or truncated'),
  limitReached: createWarning('Too large: stopped at the size limit'),
};

/** The parts of a detection that gzip, zlib and raw DEFLATE share. */
export function describeDecompression(
  input: Uint8Array,
  { bytes, status }: DecompressionResult,
): DecompressionDescription {
  const { output, fields, nestedValues } = describeDecodedBytes(
    status === 'complete' ? bytes : removePartialCharacter(bytes),
  );
  const sizePrefix = status === 'limitReached' ? 'over ' : '';
  return {
    output,
    headline: `${formatInteger(input.length)} → ${sizePrefix}${formatCount(bytes.length, 'byte')}`,
    fields: compact([
      // The headline gives sizes, so even a short output is the card's content.
      ...fields.map((field) => (field.value === output ? { ...field, isContent: true } : field)),
      createField('Compressed size', formatCount(input.length, 'byte')),
    ]),
    notices: compact([NOTICES_BY_STATUS[status]]),
    nestedValues,
  };
}
