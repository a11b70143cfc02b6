import { latin1toString } from '@exodus/bytes/single-byte.js';
import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { createField } from '@/engine/shared/fields';
import { createImagePreview, readImageHeader } from '@/engine/shared/imageHeader';
import { compact } from '@/utils/compact';
import { formatCount } from '@/utils/format';
import { countUtf8Bytes } from '@/utils/inputSize';
import { FILE_TYPES } from './fileTypes';

/** The tar signature, the last of all, ends at this offset. */
const HEADER_SIZE = 263;
/** PDF, PostScript and RTF files can consist of readable text only. */
const TEXT_FILE_START = /^(?:%PDF-|%!PS|\{\\rtf)/;

function readHeader(value: InputValue): string | null {
  if (typeof value !== 'string') return latin1toString(value.subarray(0, HEADER_SIZE));
  return TEXT_FILE_START.test(value) ? value.slice(0, HEADER_SIZE) : null;
}

function detectFileSignature(value: InputValue): Detection | null {
  const header = readHeader(value);
  const fileType = header === null ? undefined : FILE_TYPES.find(([signature]) => signature.test(header));
  if (!fileType) return null;

  const [, name, mediaType] = fileType;
  const isText = typeof value === 'string';
  const size = formatCount(isText ? countUtf8Bytes(value) : value.length, 'byte');
  const image = isText ? null : readImageHeader(value);
  const dimensions = image && `${image.width} × ${image.height} pixels`;
  return {
    confidence: Confidence.certain,
    headline: name,
    details: [dimensions ?? size],
    fields: compact([
      createField('File type', name),
      createField('Media type', mediaType),
      createField('Dimensions', dimensions),
      createField('Size', size),
    ]),
    preview: isText ? undefined : createImagePreview(image, value),
  };
}

export const fileSignatureDetector: Detector<'file-signature'> = {
  kind: 'file-signature',
  label: 'File',
  detect: detectFileSignature,
};
