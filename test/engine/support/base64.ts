/** Encodes bytes, or text as UTF-8, in Base64 `layerCount` times. */
export function encodeBase64(data: string | Uint8Array, layerCount = 1) {
  const encodedText = Buffer.from(data).toString('base64');
  return layerCount === 1 ? encodedText : encodeBase64(encodedText, layerCount - 1);
}
