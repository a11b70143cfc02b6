import { decodeBase64 } from '@/engine/shared/base64';

/** Decodes Base64 `text` that may be truncated inside a group of four characters. */
export function decodeBase64Prefix(text: string): Uint8Array | null {
  return decodeBase64(text) ?? decodeBase64(text.slice(0, text.length - (text.length % 4)));
}
