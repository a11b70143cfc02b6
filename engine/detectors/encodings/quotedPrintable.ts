import { Confidence, type ConfidenceLevel } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { describeDecodedText } from '@/engine/shared/decodedOutput';
import { decodeQuotedPrintable, decodeQuotedPrintableBytes } from '@/engine/shared/quotedPrintable';
import { hasControlCharacter } from '@/engine/shared/readableText';
import { decodeCharset } from './charset';
import { removeEnding, TRUNCATION_NOTICE } from './truncation';

/** RFC 2045, section 6.7: an equals sign starts an octet or a soft line break. */
const STRAY_EQUALS_SIGN = /=(?![\dA-F]{2}|[ \t]{0,8}(?:\n|$))/i;
const PARTIAL_LAST_ESCAPE = /(?:=[C-F][\dA-F])?=[\dA-F]$/;
/** The headers of a MIME part, up to the empty line, with or without the boundary line before them. */
const PART_HEADERS = /^(?:--.{1,72}\n)?Content-[^]{1,1000}?\n\n/i;
/** A UTF-8 sequence, a line end, or a soft break at the line length limit. `a=20 b=30` has none of them. */
const STRONG_EVIDENCE = /=[C-F][\dA-F]=[89AB][\dA-F]|=0D=0A|^[^\n]{70,75}=\n/im;
/** An escaped equals sign, trailing space, or Latin-1 letter inside a word. */
const WEAK_EVIDENCE =
  /=3D\S|=20\n[^=]{1,76}(?:\n|$)|[a-z]=[EF][\dA-F][a-z]{2}|[a-z]=20[A-Za-z]{1,16}=[2-3]| [a-z]{1,16}=\n[a-z]/;
const ESCAPED_BASE64_PADDING = /[A-Za-z\d+/]{16}=3D$/;
const PADDING_SEARCH_LENGTH = 32;
const SAMPLE_LENGTH = 64 * 1024;

/** Reads the body of a MIME part whose `headers` declare the encoding. */
function detectMimePart(headers: string, body: string): Detection | null {
  if (!/^Content-Transfer-Encoding: ?quoted-printable/im.test(headers)) return null;
  const charset = /charset="?([\w.:-]+)/i.exec(headers)?.[1];
  const text = charset === undefined ? null : decodeCharset(decodeQuotedPrintableBytes(body), charset);
  return { ...describeDecodedText(text ?? decodeQuotedPrintable(body)), confidence: Confidence.certain };
}

function rateEscapes(text: string): ConfidenceLevel {
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (STRONG_EVIDENCE.test(sample)) return Confidence.certain;
  const hasWeakEvidence =
    WEAK_EVIDENCE.test(sample) || ESCAPED_BASE64_PADDING.test(text.slice(-PADDING_SEARCH_LENGTH));
  return hasWeakEvidence ? Confidence.likely : Confidence.none;
}

function detectQuotedPrintable(value: InputValue): Detection | null {
  // An equals sign in the last two characters alone is Base64 padding.
  if (typeof value !== 'string' || !value.slice(0, -2).includes('=')) return null;
  const headers = PART_HEADERS.exec(value)?.[0];
  if (headers !== undefined) return detectMimePart(headers, value.slice(headers.length));

  const completeValue = removeEnding(value, PARTIAL_LAST_ESCAPE);
  const confidence = STRAY_EQUALS_SIGN.test(completeValue) ? Confidence.none : rateEscapes(completeValue);
  if (confidence === Confidence.none) return null;
  const text = decodeQuotedPrintable(completeValue);
  if (hasControlCharacter(text)) return null;
  return {
    ...describeDecodedText(text),
    confidence,
    notices: completeValue === value ? [] : [TRUNCATION_NOTICE],
  };
}

export const quotedPrintableDetector: Detector<'quoted-printable'> = {
  kind: 'quoted-printable',
  label: 'Quoted-printable',
  detect: detectQuotedPrintable,
};
