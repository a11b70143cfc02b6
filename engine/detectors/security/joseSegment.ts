/** jwt-decode calls a function for each byte, which takes about a second for 1 MB on Hermes. */
const MAX_SEGMENT_LENGTH = 65_536;

/** Decodes one `segment` of a compact token. Returns null if it is too long or is not Base64 of JSON. */
export function decodeJoseSegment(segment: string): Record<string, unknown> | null {
  if (segment.length > MAX_SEGMENT_LENGTH) return null;
  const { jwtDecode } = require('jwt-decode') as typeof import('jwt-decode');
  try {
    // With `header`, the library reads the first segment of its argument, which here is the only one.
    return jwtDecode<Record<string, unknown>>(segment, { header: true });
  } catch {
    // `jwtDecode` throws InvalidTokenError for malformed Base64 or JSON.
    return null;
  }
}
