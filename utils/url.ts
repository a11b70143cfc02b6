import type { URL } from 'whatwg-url-minimum';

export type ParsedUrl = URL;

/**
 * Parses `text` by the WHATWG URL standard and returns null if it is not a URL. Unlike Expo's global `URL`,
 * this parser converts a Unicode host to punycode.
 */
export function parseUrl(text: string, baseUrl?: string): ParsedUrl | null {
  const { URL: WhatwgUrl } = require('whatwg-url-minimum') as typeof import('whatwg-url-minimum');
  return WhatwgUrl.parse(text, baseUrl);
}
