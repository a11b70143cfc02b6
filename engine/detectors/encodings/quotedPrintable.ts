import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { describeDecodedText } from '@/engine/shared/decodedOutput';
import { decodePercentEncoding } from '@/engine/shared/percentEncoding';
import { hasControlCharacter } from '@/engine/shared/readableText';

/** RFC 2045, section 6.7: an equals sign starts an octet or a soft line break. */
const STRAY_EQUALS_SIGN = /=(?![\dA-F]{2}|[ \t]{0,8}(?:\n|$))/i;
const SOFT_LINE_BREAK = /=[ \t]{0,8}(?:\n|$)/g;
/** A UTF-8 sequence, a line end, or a soft break at the line length limit. `a=20 b=30` has none of them. */
const STRONG_EVIDENCE = /=[C-F][\dA-F]=[89AB][\dA-F]|=0D=0A|^[^\n]{70,75}=\n/im;
/** An escaped equals sign, trailing space, or Latin-1 letter inside a word. */
const WEAK_EVIDENCE =
  /=3D\S|=20\n[^=]{1,76}(?:\n|$)|[a-z]=[EF][\dA-F][a-z]{2}|[a-z]=20[A-Za-z]{1,16}=[2-3]| [a-z]{1,16}=\n[a-z]/;
const SAMPLE_LENGTH = 64 * 1024;

function detectQuotedPrintable(value: InputValue): Detection | null {
  // An equals sign in the last two characters alone is Base64 padding.
  if (typeof value !== 'string' || !value.slice(0, -2).includes('=') || STRAY_EQUALS_SIGN.test(value))
    return null;
  const sample = value.slice(0, SAMPLE_LENGTH);
  const hasStrongEvidence = STRONG_EVIDENCE.test(sample);
  if (!hasStrongEvidence && !WEAK_EVIDENCE.test(sample)) return null;

  const text = decodePercentEncoding(
    value.replace(SOFT_LINE_BREAK, '').replaceAll('%', '%25').replaceAll('=', '%'),
  );
  if (hasControlCharacter(text)) return null;
  return {
    ...describeDecodedText(text),
    confidence: hasStrongEvidence ? Confidence.certain : Confidence.likely,
  };
}

export const quotedPrintableDetector: Detector<'quoted-printable'> = {
  kind: 'quoted-printable',
  label: 'Quoted-printable',
  detect: detectQuotedPrintable,
};
