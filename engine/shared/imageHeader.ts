import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { Preview } from '@/engine/card';

type Dimensions = { width: number; height: number };
type ImageHeader = Dimensions & { mediaType: string };

/** A small file can declare dimensions whose pixels would exhaust the phone's memory. */
const MAX_PREVIEW_PIXEL_COUNT = 25_000_000;
const SIGNATURE_SIZE = 16;
const JPEG_NON_FRAME_MARKERS = [0xc4, 0xc8, 0xcc];

function readJpegDimensions(view: DataView): Dimensions | null {
  for (let offset = 2; view.getUint8(offset) === 0xff; offset += 2 + view.getUint16(offset + 2)) {
    const marker = view.getUint8(offset + 1);
    const isStartOfFrame = marker >> 4 === 0xc && !JPEG_NON_FRAME_MARKERS.includes(marker);
    if (isStartOfFrame) return { width: view.getUint16(offset + 7), height: view.getUint16(offset + 5) };
  }
  return null;
}

const IMAGE_FORMATS: [
  signature: RegExp,
  mediaType: string,
  readDimensions: (view: DataView) => Dimensions | null,
][] = [
  [/^\x89PNG/, 'image/png', (view) => ({ width: view.getUint32(16), height: view.getUint32(20) })],
  [
    /^GIF8[79]a/,
    'image/gif',
    (view) => ({ width: view.getUint16(6, true), height: view.getUint16(8, true) }),
  ],
  [/^\xff\xd8\xff/, 'image/jpeg', readJpegDimensions],
  [
    /^RIFF[^]{4}WEBPVP8 /,
    'image/webp',
    (view) => ({ width: view.getUint16(26, true) & 0x3fff, height: view.getUint16(28, true) & 0x3fff }),
  ],
  [
    /^RIFF[^]{4}WEBPVP8L/,
    'image/webp',
    (view) => ({
      width: (view.getUint32(21, true) & 0x3fff) + 1,
      height: ((view.getUint32(21, true) >> 14) & 0x3fff) + 1,
    }),
  ],
  [
    /^RIFF[^]{4}WEBPVP8X/,
    'image/webp',
    (view) => ({ width: (view.getUint32(23, true) >>> 8) + 1, height: (view.getUint32(26, true) >>> 8) + 1 }),
  ],
];

/** Reads the type and dimensions of a PNG, GIF, JPEG or WebP image. Null for other data or a truncated header. */
export function readImageHeader(bytes: Uint8Array): ImageHeader | null {
  const signature = latin1toString(bytes.subarray(0, SIGNATURE_SIZE));
  const format = IMAGE_FORMATS.find(([pattern]) => pattern.test(signature));
  if (!format) return null;
  const [, mediaType, readDimensions] = format;
  try {
    const dimensions = readDimensions(new DataView(bytes.buffer, bytes.byteOffset, bytes.length));
    return dimensions && { ...dimensions, mediaType };
  } catch {
    // DataView throws a RangeError past the end of a truncated header.
    return null;
  }
}

export function createImagePreview(header: ImageHeader | null, bytes: Uint8Array): Preview | undefined {
  if (!header || header.width * header.height > MAX_PREVIEW_PIXEL_COUNT) return undefined;
  return { type: 'image', mediaType: header.mediaType, bytes };
}
