/** Decodes one `segment` of a compact token. Returns null unless it is Base64 of JSON. */
export function decodeJoseSegment(segment: string): Record<string, unknown> | null {
  const { jwtDecode } = require('jwt-decode') as typeof import('jwt-decode');
  try {
    // With `header`, the library reads the first segment of its argument, which here is the only one.
    return jwtDecode<Record<string, unknown>>(segment, { header: true });
  } catch {
    // `jwtDecode` throws InvalidTokenError for malformed Base64 or JSON.
    return null;
  }
}
