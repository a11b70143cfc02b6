import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { Confidence } from '@/engine/confidence';
import type { Detection, Detector, InputValue } from '@/engine/detector';
import { decodeBase64 } from '@/engine/shared/base64';
import { describeDecodedText } from '@/engine/shared/decodedOutput';
import { createField } from '@/engine/shared/fields';
import { createWarning } from '@/engine/shared/notices';
import { decodeQuotedPrintableBytes } from '@/engine/shared/quotedPrintable';
import { compact } from '@/utils/compact';
import { decodeCharset } from './charset';

/** RFC 2047, with the optional language of RFC 2231. */
const ENCODED_WORD = /=\?([\w.:-]{1,40})(?:\*[\w-]{1,35})?\?([bq])\?([^?\n]*)\?=/gi;
const UNFOLDED_LINE_BREAK = /\n(?![ \t]|=\?)/;
/** Encoded words occur only in headers, which mail servers limit to about this size. */
const MAX_DECODED_LENGTH = 128 * 1024;
const MAX_LISTED_CHARSET_COUNT = 8;

const DAMAGED_WORD_NOTICE = createWarning(
  'A word is damaged or uses an unknown character set, and is left encoded',
);
const LIMIT_NOTICE = createWarning('Only the words in the first 128 KB were decoded');

/** Adjacent words in one character set, with the plain text before them. */
type WordRun = { prefix: string; source: string; charset: string; byteString: string | null };

function decodeWord(encoding: string, payload: string): string | null {
  const bytes =
    encoding.toUpperCase() === 'B'
      ? decodeBase64(payload)
      : decodeQuotedPrintableBytes(payload.replaceAll('_', ' '));
  return bytes && latin1toString(bytes);
}

/** Joins adjacent words before decoding, because some mailers split a character between two of them. */
function findWordRuns(text: string): { runs: WordRun[]; suffix: string } {
  const runs: WordRun[] = [];
  let offset = 0;
  for (const match of text.slice(0, MAX_DECODED_LENGTH).matchAll(ENCODED_WORD)) {
    const [source, label = '', encoding = '', payload = ''] = match;
    const gap = text.slice(offset, match.index);
    const charset = label.toUpperCase();
    const byteString = decodeWord(encoding, payload);
    const previousRun = gap.trim() === '' ? runs[runs.length - 1] : undefined;
    // Each ISO-2022-JP word ends in an escape sequence, and two in a row are an error.
    if (
      previousRun?.charset === charset &&
      charset !== 'ISO-2022-JP' &&
      previousRun.byteString !== null &&
      byteString !== null
    ) {
      previousRun.byteString += byteString;
      previousRun.source += gap + source;
    } else {
      runs.push({ prefix: previousRun ? '' : gap, source, charset, byteString });
    }
    offset = match.index + source.length;
  }
  return { runs, suffix: text.slice(offset) };
}

function detectMimeWord(value: InputValue): Detection | null {
  if (typeof value !== 'string' || !value.includes('=?')) return null;
  const { runs, suffix } = findWordRuns(value);
  if (runs.length === 0) return null;

  const texts = runs.map(({ byteString, charset }) =>
    byteString === null ? null : decodeCharset(latin1fromString(byteString), charset),
  );
  const description = describeDecodedText(
    runs.map(({ prefix, source }, index) => prefix + (texts[index] ?? source)).join('') + suffix,
  );
  const charsets = [...new Set(runs.map(({ charset }) => charset))].slice(0, MAX_LISTED_CHARSET_COUNT);
  const isOneHeader = !UNFOLDED_LINE_BREAK.test(value) && !/^[[{<]/.test(value);
  const isLimitReached = value.length > MAX_DECODED_LENGTH && suffix.search(ENCODED_WORD) !== -1;
  return {
    ...description,
    // The words that are left would look like another layer.
    nestedValues: isLimitReached ? [] : description.nestedValues,
    confidence: isOneHeader ? Confidence.certain : Confidence.likely,
    fields: compact([...description.fields, createField('Character set', charsets.join(', '))]),
    notices: compact([texts.includes(null) && DAMAGED_WORD_NOTICE, isLimitReached && LIMIT_NOTICE]),
  };
}

export const mimeWordDetector: Detector<'mime-word'> = {
  kind: 'mime-word',
  label: 'MIME encoded word',
  detect: detectMimeWord,
};
