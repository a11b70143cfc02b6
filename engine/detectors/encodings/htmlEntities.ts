import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { describeDecodedText } from '@/engine/shared/decodedOutput';

/** Browsers accept a numeric reference without its semicolon, which obfuscated markup relies on. */
const CHARACTER_REFERENCE = /&(?:#\d{2}|#x[\da-f]|[a-z][a-z\d]{1,31};)/i;
const UNESCAPED_MARKUP = /<\/?[a-z][\w:-]{0,31}[\s/>]/i;

function detectHtmlEntities(value: InputValue): Detection | null {
  if (typeof value !== 'string' || !value.includes('&') || !CHARACTER_REFERENCE.test(value)) return null;
  const { decodeHTMLAttribute } = require('entities/decode') as typeof import('entities/decode');
  // The rules for attributes leave a query parameter such as `&copy=1` unchanged.
  const text = decodeHTMLAttribute(value);
  if (text === value) return null;

  const description = describeDecodedText(text);
  // Decoding a document as a whole would turn its text into markup, so its own detector reads its members.
  if (UNESCAPED_MARKUP.test(value))
    return { ...description, confidence: Confidence.possible, nestedValues: [] };
  return { ...description, confidence: Confidence.likely };
}

export const htmlEntitiesDetector: Detector<'html-entities'> = {
  kind: 'html-entities',
  label: 'HTML entities',
  detect: detectHtmlEntities,
};
