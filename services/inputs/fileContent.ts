import { getBOMEncoding, TextDecoder as StandardTextDecoder } from '@exodus/bytes/encoding-lite.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import { FILE_TYPES } from '@/engine/detectors/binary/fileTypes';
import type { FileContent } from '@/types/inputs';
import { MAX_INPUT_BYTES } from '@/utils/inputSize';

type ReadableFile = {
  size: number;
  /** Returns the first `byteCount` bytes, or all of a shorter file. */
  readHeader(byteCount: number): Uint8Array;
  readBytes(): Promise<Uint8Array>;
  scanImage(): Promise<string[]>;
};

const HEADER_BYTE_COUNT = 512;

/** Returns the text in `bytes` with line feeds as line ends, or null if they are not UTF-8 or marked UTF-16. */
function decodeText(bytes: Uint8Array): string | null {
  try {
    const text = new StandardTextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
    return text.includes('\0') ? null : text.replace(/\r\n?/g, '\n');
  } catch {
    return null;
  }
}

/** Reads `file` as an image or as text. Its signature decides, because names and media types are unreliable. */
export async function readFileContent(file: ReadableFile): Promise<FileContent> {
  const header = latin1toString(file.readHeader(HEADER_BYTE_COUNT));
  const [, fileTypeName = null, mediaType] = FILE_TYPES.find(([signature]) => signature.test(header)) ?? [];
  if (mediaType?.startsWith('image/')) return { type: 'image', codeTexts: await file.scanImage() };
  if (file.size > MAX_INPUT_BYTES) return { type: 'too-large' };

  const text = decodeText(await file.readBytes());
  return text === null ? { type: 'not-text', fileTypeName } : { type: 'text', text };
}
