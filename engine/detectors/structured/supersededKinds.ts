/** Encodings that occur inside a container's text. The container decodes each of its members instead. */
export const INLINE_ENCODING_KINDS = [
  'url-encoding',
  'html-entities',
  'escaped-string',
  'quoted-printable',
  'mime-word',
] as const;
